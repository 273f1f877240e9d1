const { getDefaultConfig } = require('expo/metro-config');
const { extra, version } = require('./app.config');

const config = getDefaultConfig(__dirname);

// The web build compiles these settings in, so a change to them must not be served from the cache.
config.cacheVersion = JSON.stringify([version, extra]);

module.exports = config;
