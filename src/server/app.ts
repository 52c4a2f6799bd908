import { ApiError } from '@reliefmark/domain';
import compression from 'compression';
import express, { type Express } from 'express';
import { handleErrors } from './middleware/error.middleware';
import { logRequests } from './middleware/requestLog.middleware';
import { createAuthRouter } from './routes/auth.routes';
import { createBodiesRouter } from './routes/bodies.routes';
import { createEventsRouter } from './routes/events.routes';
import { createGeoRouter } from './routes/geo.routes';
import { createHealthRouter } from './routes/health.routes';
import { createPasskeysRouter } from './routes/passkeys.routes';
import { createSyncRouter } from './routes/sync.routes';
import { createUsersRouter } from './routes/users.routes';
import { createWellKnownRouter } from './routes/wellKnown.routes';
import type { Services } from './services';

/** Every header costs time on a slow link, so those that only apply to HTML are not sent. */
const RESPONSE_HEADERS = {
  // Phones would otherwise keep authenticated responses in their HTTP cache on disk.
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};
const MIN_COMPRESSED_BYTES = 512;

export function createApp(services: Services): Express {
  const { config, logger } = services.context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(logRequests(logger), compression({ threshold: MIN_COMPRESSED_BYTES }));
  app.use((_request, response, next) => {
    response.set(RESPONSE_HEADERS);
    next();
  });
  app.use(
    createSyncRouter(services),
    createGeoRouter(services),
    createEventsRouter(services),
    createAuthRouter(services),
    createPasskeysRouter(services),
    createUsersRouter(services),
    createBodiesRouter(services),
    createHealthRouter(services),
    createWellKnownRouter(services),
  );
  app.use(request => {
    throw new ApiError('not_found', `no route matches this ${request.method} request`);
  });
  app.use(handleErrors(logger));
  return app;
}
