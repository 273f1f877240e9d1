import { once } from 'node:events';
import { httpHandlers, jobLanes } from './features/index.js';
import { openMediaFolder } from './features/media/folder.js';
import { startSearchIndex } from './features/search/index/searchIndex.js';
import { supervise } from './features/translation/supervisor.js';
import { createDatabase } from './plumbing/db/database.js';
import { migrate } from './plumbing/db/migrate.js';
import { createApp } from './plumbing/http/app.js';
import { createHttpServer } from './plumbing/http/httpServer.js';
import { createRateLimits } from './plumbing/http/rateLimits.js';
import { startJobRunner } from './plumbing/jobs/runner.js';
import { createWorkerPool } from './plumbing/workers/pool.js';

const IDLE_SWEEP_MS = 50;

const systemClock = { now: () => new Date() };

async function finishRequests(httpServer, graceMs) {
  httpServer.close();
  // A kept-alive connection would outlast the request that it was serving.
  const sweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), graceMs);
  await once(httpServer, 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/**
 * Migrates, then serves the API, the web app and the background jobs. Whatever reaches outside is
 * handed in: `mailer`, `sms` (left out where there is no gateway), `translator` and `clock`.
 */
export async function startServer({ settings, logger, clock = systemClock, ...outside }) {
  await openMediaFolder(settings.mediaDir);
  await migrate(settings.databaseUrl, logger);

  const db = createDatabase(settings.databaseUrl, logger);
  const rateLimits = createRateLimits(db);
  const searchIndex = startSearchIndex({ db: db.forEveryone, logger });
  const workers = createWorkerPool(settings, logger);
  const translateInTurn = supervise(outside.translator);
  const services = {
    settings,
    logger,
    clock,
    db,
    rateLimits,
    searchIndex,
    workers,
    translateInTurn,
    ...outside,
  };
  const httpServer = createHttpServer(createApp(services, httpHandlers(services))).listen(
    settings.port,
  );
  await once(httpServer, 'listening');
  const runners = await Promise.all(
    jobLanes(services).map((lane) => startJobRunner(services, lane)),
  );

  return {
    services,
    port: httpServer.address().port,
    async stop({ graceMs = 25_000 } = {}) {
      await finishRequests(httpServer, graceMs);
      await Promise.all(runners.map((runner) => runner.stop()));
      await workers.stop();
      searchIndex.stop();
      await db.close();
    },
  };
}
