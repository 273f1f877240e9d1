import { hash } from 'node:crypto';
import { SERVER_TIME_HEADER } from '@lukluk/domain/api/endpoint';
import { notFound } from '@lukluk/domain/api/problem';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { replyWithError } from './errors.js';
import { refuseOldApps } from './oldApps.js';
import { logRequests } from './requestLog.js';
import { serve } from './route.js';
import { securityHeaders } from './securityHeaders.js';

const PREFLIGHT_SECONDS = 7200;

function refuseUnknown() {
  throw notFound();
}

/** A person who opens a picture's spoilt address gets a page, as for any other link. */
const refuseAllButPeople = ({ headers }, response, next) =>
  headers.accept?.includes('text/html') ? next() : refuseUnknown();

/** Serves the API's `routes` behind their `guards`, then the `media` files and the web `pages`. */
export function createApp(services, { routes, guards, media, pages }) {
  const { settings, logger } = services;
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', (body) => `W/"${hash('sha1', body, 'base64url')}"`);
  app.use(securityHeaders(settings), compression());

  // Any origin may call: the API takes bearer tokens and no cookies.
  const exposedHeaders = [SERVER_TIME_HEADER, 'content-disposition'];
  app.use('/api', logRequests(logger), cors({ exposedHeaders, maxAge: PREFLIGHT_SECONDS }));
  app.use('/api', refuseOldApps(settings));
  for (const route of routes) {
    const { method, path } = route.endpoint;
    app[method.toLowerCase()](`/api${path}`, serve(route, guards, services));
  }
  app.use('/api', refuseUnknown);

  app.use('/media', media, refuseAllButPeople);
  app.use(pages, refuseUnknown);
  app.use(replyWithError(logger));
  return app;
}
