import { ApiError } from '@reliefmark/domain';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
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

export function createApp(services: Services): Express {
  const { config, logger } = services.context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(logRequests(logger), helmet(), compression(), (_request, response, next) => {
    // iOS would otherwise keep authenticated responses in its HTTP cache on disk.
    response.set('Cache-Control', 'no-store');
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
