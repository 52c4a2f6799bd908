import { once } from 'node:events';
import { loadConfig, StartupError } from './config';
import { createLogger } from './logger';
import { startServer } from './server';
import { createSmtpMailer } from './services/mail.service';

try {
  const config = loadConfig(process.env);
  const logger = createLogger();
  // Registered first, so that a signal cannot interrupt a migration: MySQL does not roll DDL back.
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await startServer({ config, logger, mailer: createSmtpMailer(config) });
  logger.info({ host: config.host, port: server.port }, 'listening');

  await shutdownSignal;
  await server.stop();
  logger.info('stopped');
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
