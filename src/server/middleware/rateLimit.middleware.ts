import { ApiError } from '@reliefmark/domain';
import type { Request, RequestHandler } from 'express';
import { type AugmentedRequest, ipKeyGenerator, rateLimit } from 'express-rate-limit';

/** The IPv4 address, or the IPv6 subnet, that limits are counted against. */
export function getClientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Counts each client address's requests in the memory of this instance. */
export function limitRequestRate({
  limit,
  windowMs,
}: {
  limit: number;
  windowMs: number;
}): RequestHandler {
  return rateLimit({
    limit,
    windowMs,
    legacyHeaders: false,
    keyGenerator: getClientAddress,
    handler(request, _response, next) {
      const resetTimeMs = (request as AugmentedRequest).rateLimit!.resetTime!.getTime();
      next(
        new ApiError('rate_limited', `limit is ${limit} requests in ${windowMs / 1000} s`, {
          retryAfterSeconds: Math.max(1, Math.ceil((resetTimeMs - Date.now()) / 1000)),
        }),
      );
    },
  });
}
