import { EventEmitter, once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { type ServerConfig, StartupError } from './config';
import { loadGazetteer } from './gazetteer/gazetteer';
import { prepareGracefulClose } from './gracefulClose';
import type { Logger } from './logger';
import { closeDatabase, openDatabase } from './models/database';
import { createStorage } from './models/storage';
import { createServices, type Services } from './services';
import { loadDataCipher } from './services/encryption.service';
import { startLiveService } from './services/live.service';
import { createMailService, type Mailer } from './services/mail.service';

/** Longer than the phones' 60 s sync interval, so that a cycle needs no new handshake. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** Long enough for a full batch on a 20 kbit/s link. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const DATABASE_TIMEOUT_MS = 15_000;

export interface ServerDependencies {
  config: ServerConfig;
  mailer: Mailer;
  logger: Logger;
  getTime?: () => number;
  databaseTimeoutMs?: number;
  /** Runs after the migrations and before the server listens. The default is `createApp`. */
  createRequestListener?: (services: Services) => RequestListener | Promise<RequestListener>;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Stops listening, finishes the requests in flight and the queued mail, and closes the database. */
  stop(): Promise<void>;
}

export async function startServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const {
    config,
    mailer,
    logger,
    getTime = Date.now,
    databaseTimeoutMs = DATABASE_TIMEOUT_MS,
    createRequestListener = createApp,
  } = dependencies;
  const mail = createMailService(mailer, logger);
  const database = await openDatabase(config.databaseUrl, databaseTimeoutMs);
  try {
    const services = createServices({
      config,
      storage: createStorage(database, await loadDataCipher(database, config)),
      logger,
      mail,
      gazetteer: await loadGazetteer(database),
      commitEvents: new EventEmitter(),
      getTime,
    });
    await services.team.ensurePlatformAdmins();

    const server = createServer(
      { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
      await createRequestListener(services),
    );
    const closeServer = prepareGracefulClose(server);
    await once(server.listen(config.port, config.host), 'listening').catch(
      (error: NodeJS.ErrnoException) => {
        throw new StartupError(
          `Cannot listen on HOST ${config.host}, PORT ${config.port} (${error.code})`,
        );
      },
    );
    const live = startLiveService(server, services.context, services.sessions);

    return {
      port: (server.address() as AddressInfo).port,
      services,
      async stop() {
        live.close();
        await closeServer();
        await mail.flushNotifications();
        await closeDatabase(database);
      },
    };
  } catch (error) {
    await closeDatabase(database);
    throw error;
  }
}
