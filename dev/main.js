import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { DIRECTIONS } from '@lukluk/domain/translation/jobs';
import { createModelTranslator } from '@lukluk/server/features/translation/engine/modelTranslator';
import { createLogger } from '@lukluk/server/plumbing/logger';
import { startServer } from '@lukluk/server/server';
import { readSettings } from '@lukluk/server/settings';
import { seedModeration } from './demo/moderation.js';
import { DEMO_PASSWORD, DEMO_PEOPLE } from './demo/people.js';
import { isEmpty, seedDemo } from './demo/seed.js';
import { seedLargeShop } from './demo/seedLargeShop.js';
import { seedVisits } from './demo/visits.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './postgres.js';
import { createOutbox } from './standIns/outbox.js';
import { wordListTranslator } from './standIns/wordList.js';

const APP_PORT = process.env.APP_PORT || '8081';
const APP_URL = `http://localhost:${APP_PORT}`;

function stopWith(error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is taken. Set PORT to another.`
      : error.message,
  );
  process.exit(1);
}

let isSeeding = true;
const printingOutbox = (kind) =>
  createOutbox(({ to, subject = '', text }) => {
    if (!isSeeding) console.log(`\n--- ${kind} to ${to}: ${subject}\n${text}\n---\n`);
  });

async function startApi() {
  await createDatabaseIfMissing(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  const settings = readSettings({
    MEDIA_DIR: 'data/dev-media',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: APP_URL,
    OPERATOR_EMAILS: DEMO_PEOPLE.operator.email,
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'hello@lukluk.test',
  });
  const models = createModelTranslator(settings);
  return startServer({
    settings,
    logger: createLogger('warn'),
    mailer: printingOutbox('E-mail'),
    sms: printingOutbox('SMS'),
    translator: DIRECTIONS.every(models.hasModel) ? models : wordListTranslator,
  });
}

function printGuide({ url, services }) {
  const logins = Object.values(DEMO_PEOPLE).map(
    ({ email, does }) => `  ${email.padEnd(22)}${does}`,
  );
  const engine =
    services.translator === wordListTranslator
      ? 'a short word list ("npm run models" fetches the real engine)'
      : 'OPUS-MT';
  console.log(`
Web app      ${APP_URL}
Phone        scan Expo's QR code, on the same network
API          ${url}/api
E-mail, SMS  printed here, sign-in codes included
Translation  ${engine}

Test logins, all with the password ${DEMO_PASSWORD}:
${logins.join('\n')}
`);
}

const startExpo = (serverPort) =>
  spawn(
    process.execPath,
    [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start', '--port', APP_PORT],
    {
      cwd: new URL('../app', import.meta.url),
      env: { ...process.env, SERVER_PORT: serverPort, PUBLIC_URL: undefined },
      stdio: 'inherit',
    },
  );

const { services, port, stop } = await startApi().catch(stopWith);
const server = { services, url: `http://localhost:${port}` };
if (await isEmpty(services.db)) {
  console.log('Seeding the demo shops…');
  const { people, shops } = await seedDemo(server);
  await seedModeration({ people, shops });
  await seedVisits(server);
  // Not awaited: it fills while Expo bundles the app.
  seedLargeShop(server, people.owner).catch(console.error);
}
isSeeding = false;
printGuide(server);

// Expo reads the keyboard, so Ctrl-C may reach it alone. Whichever way it ends, the API follows.
const expo = startExpo(port);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
const [exitCode] = await once(expo, 'exit');
await stop({ graceMs: 0 });
process.exit(exitCode ?? 0);
