import { ApiError } from '@reliefmark/domain';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, type Options, rateLimit } from 'express-rate-limit';

/** The IPv4 address, or the IPv6 subnet, that limits are counted against. */
export function getClientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Counts in the memory of this instance. The library sets `Retry-After`. */
export function limitRequestRate(
  options: Pick<Options, 'windowMs'> &
    Partial<Pick<Options, 'skipFailedRequests'>> & { limit: number },
): RequestHandler {
  return rateLimit({
    ...options,
    legacyHeaders: false,
    standardHeaders: true,
    keyGenerator: getClientAddress,
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          'rate_limited',
          `limit is ${options.limit} requests in ${options.windowMs / 1000} s`,
        ),
      ),
  });
}
