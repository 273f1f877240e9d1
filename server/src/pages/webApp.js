import express from 'express';

/** Serves the web build, and its page at every address that is not a file. */
export function webApp({ settings }) {
  const router = express.Router();
  router.use(express.static(settings.webDir, { index: false }));
  router.get('/{*path}', (request, response) =>
    response.sendFile('index.html', { root: settings.webDir }),
  );
  return router;
}
