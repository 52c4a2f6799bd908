import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

/** Logs the route pattern instead of the URL, whose path and query can hold user data. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path ?? null,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
          userId: response.locals.session?.user.id,
        },
        'request',
      );
    });
    next();
  };
}
