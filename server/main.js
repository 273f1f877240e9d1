import { DatabaseUnavailable } from './src/db/database.js';
import { createLogger } from './src/logger.js';
import { createSmtpMailer } from './src/mail/smtpMailer.js';
import { startServer } from './src/server.js';
import { readSettings, SettingsError } from './src/settings.js';
import { createKannelSender } from './src/sms/kannelSender.js';
import { createModelTranslator } from './src/translation/engine/modelTranslator.js';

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
