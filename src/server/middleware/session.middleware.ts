import { ApiError, MEMBER_ROLES, type Role } from '@reliefmark/domain';
import type { Request, RequestHandler } from 'express';
import type { MemberSession, RequestSession, SessionService } from '../services/session.service';

export const ALL_ROLES: readonly Role[] = [...MEMBER_ROLES, 'platform_admin'];

/** Verifies the bearer token and the user's role before the request body is read. */
export function requireRole(sessions: SessionService, roles: readonly Role[]): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
    const session = await sessions.verifySessionToken(token);
    if (!roles.includes(session.user.role)) {
      throw new ApiError(
        'forbidden',
        `role must be ${roles.join(' or ')}, found ${session.user.role}`,
      );
    }
    response.locals.session = session;
    next();
  };
}

/** Valid after `requireRole`. */
export function getRequestSession(request: Request): RequestSession {
  return request.res!.locals.session;
}

/** Valid after `requireRole` with member roles only. */
export function getMemberSession(request: Request): MemberSession {
  return getRequestSession(request) as MemberSession;
}
