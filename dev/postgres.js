import { existsSync } from 'node:fs';
import pg from 'pg';

if (existsSync('.env')) process.loadEnvFile('.env');

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/lukluk_dev';

/** The address of another database on the development server. */
export function databaseUrlFor(name) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function administer(work) {
  const client = new pg.Client(databaseUrlFor('postgres'));
  await client.connect().catch((cause) => {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} cannot be reached (${cause.message || cause.code}).\n` +
        'Start it, or set DATABASE_URL in .env to a role that may create databases. See the README.',
    );
  });
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

export const createDatabaseIfMissing = (name) =>
  administer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount > 0) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });

export const dropDatabase = (name) =>
  administer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
