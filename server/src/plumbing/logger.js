import pino from 'pino';

const CONTACTS = /[^\s<>"']+@[^\s<>"']+|\+?\d{6,}/g;

// Errors from PostgreSQL, SMTP and SMS quote rows and recipients. Keep only what locates the fault.
const err = (error) => ({
  code: error.code,
  stack: String(error.stack ?? error).replace(CONTACTS, '[hidden]'),
});

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err } }, destination);
