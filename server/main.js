import { createModelTranslator } from './src/features/translation/engine/modelTranslator.js';
import { DatabaseUnavailable } from './src/plumbing/db/failures.js';
import { createLogger } from './src/plumbing/logger.js';
import { createSmtpMailer } from './src/plumbing/mail/smtpMailer.js';
import { createKannelSender } from './src/plumbing/sms/kannelSender.js';
import { startServer } from './src/server.js';
import { readSettings, SettingsError } from './src/settings.js';

try {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await startServer({
    settings,
    logger,
    mailer: createSmtpMailer(settings),
    sms: settings.kannelUrl && createKannelSender(settings),
    translator: createModelTranslator(settings),
  });
  logger.info({ port: server.port }, 'Lukluk is listening');

  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit())));
  }
} catch (error) {
  const operatorCanFix =
    error instanceof SettingsError || error instanceof DatabaseUnavailable || error.syscall;
  console.error('Lukluk cannot start.', operatorCanFix ? error.message : error);
  process.exit(1);
}
