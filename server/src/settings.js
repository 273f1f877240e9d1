import { resolve } from 'node:path';
import { isOlder, isVersion } from '@lukluk/domain/api/appVersion';
import { z } from 'zod';
import serverPackage from '../package.json' with { type: 'json' };

const PROJECT_DIR = resolve(import.meta.dirname, '../..');

export class SettingsError extends Error {}

const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const folder = (fallback) =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(PROJECT_DIR, path));

const count = (max, fallback) =>
  z.coerce
    .number(`must be a whole number from 0 to ${max}`)
    .int()
    .min(0)
    .max(max)
    .default(fallback);

// A later one would turn away the web app that this server hands out.
const releasedVersion = z
  .string()
  .refine(
    (version) => isVersion(version) && !isOlder(serverPackage.version, version),
    `must be a version such as ${serverPackage.version}, and no later than that`,
  );

const emailList = z
  .string()
  .default('')
  .transform((list) => list.toLowerCase().match(/[^\s,;]+/g) ?? [])
  .pipe(z.array(z.email('must be e-mail addresses, with commas between them')));

const prefixList = z
  .string()
  .regex(/^\s*\+\d+(\s*,\s*\+\d+)*\s*$/, 'must be calling codes such as +678,+687')
  .default('+678')
  .transform((list) => list.match(/\+\d+/g));

const fingerprintList = z
  .string()
  .transform((list) => list.toUpperCase().match(/[^\s,;]+/g) ?? [])
  .pipe(
    z.array(
      z
        .string()
        .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be SHA-256 fingerprints, such as 14:6D:…'),
    ),
  );

const SETTINGS = {
  databaseUrl: ['DATABASE_URL', address(/^postgres(ql)?$/, 'postgres://user:secret@host/lukluk')],
  port: ['PORT', count(65535, 3000)],
  publicUrl: [
    'PUBLIC_URL',
    address(/^https?$/, 'https://lukluk.example').transform((url) => new URL(url).origin),
  ],
  smtpUrl: ['SMTP_URL', address(/^smtps?$/, 'smtps://user:secret@mail.example')],
  mailFrom: [
    'MAIL_FROM',
    z.string('must be a sender such as Lukluk <hello@lukluk.example>').includes('@'),
  ],
  operatorEmails: ['OPERATOR_EMAILS', emailList],
  contactEmail: ['CONTACT_EMAIL', z.email('must be an e-mail address').optional()],
  shopPicturesMb: ['SHOP_PICTURES_MB', count(10_000_000, 20_000)],
  mediaDir: ['MEDIA_DIR', folder('data/media')],
  modelsDir: ['MODELS_DIR', folder('data/models')],
  kannelUrl: [
    'KANNEL_URL',
    address(
      /^https?$/,
      'http://gateway:13013/cgi-bin/sendsms?username=u&password=p&from=Lukluk',
    ).optional(),
  ],
  smsPrefixes: ['SMS_PREFIXES', prefixList],
  smsPerDay: ['SMS_PER_DAY', count(1_000_000, 1000)],
  sentryDsn: ['SENTRY_DSN', address(/^https?$/, 'https://key@sentry.example/1').optional()],
  appleTeamId: [
    'APPLE_TEAM_ID',
    z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits')
      .optional(),
  ],
  androidFingerprints: ['ANDROID_FINGERPRINTS', fingerprintList.optional()],
  minAppVersion: ['MIN_APP_VERSION', releasedVersion.default('0.0.0')],
  trustedProxies: ['TRUSTED_PROXIES', count(10, 0)],
  logLevel: ['LOG_LEVEL', z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info')],
};

/** Reads the settings from environment variables, and names every one that is wrong. */
export function readSettings(env, names = Object.keys(SETTINGS)) {
  const settings = {
    webDir: resolve(PROJECT_DIR, 'app/dist'),
    pagesDir: resolve(PROJECT_DIR, 'app/dist-pages'),
  };
  const faults = [];
  for (const name of names) {
    const [variable, schema] = SETTINGS[name];
    const { data, error } = schema.safeParse(env[variable] || undefined);
    if (error) faults.push(`  ${variable} ${error.issues[0].message}`);
    settings[name] = data;
  }
  if (faults.length > 0) throw new SettingsError(['Check these settings:', ...faults].join('\n'));
  return settings;
}
