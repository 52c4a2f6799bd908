import {
  ApiError,
  type Body,
  type MemberRole,
  type Session,
  toTimestamp,
  type User,
} from '@reliefmark/domain';
import type { Clock } from '../../src/mobile/platform/system';
import type { SeededRandom } from './seededRandom';

export const TOKEN_LIFETIME_MS = 30 * 24 * 3600 * 1000;

interface IssuedToken {
  user: User;
  sessionId: string;
  expiryMs: number;
}

function encodeToken(claims: object) {
  return [{ alg: 'none' }, claims, 'unsigned']
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
}

/** The bodies, users, sign-in codes and sessions of the in-memory server. */
export function createMemoryAccounts(clock: Clock, random: SeededRandom) {
  const bodiesById = new Map<string, Body>();
  const usersByEmail = new Map<string, User>();
  const codesByEmail = new Map<string, string>();
  const tokens = new Map<string, IssuedToken>();
  const activeSessionIds = new Set<string>();
  let membershipVersion = 1;

  function assertAccess(user: User) {
    if (!user.active) throw new ApiError('user_inactive', 'user is deactivated');
    if (bodiesById.get(user.bodyId!)!.status === 'suspended') {
      throw new ApiError('body_suspended', 'body status is suspended');
    }
  }

  function findUser(email: string) {
    const user = usersByEmail.get(email);
    if (!user) throw new ApiError('user_not_found', 'email is not registered');
    assertAccess(user);
    return user;
  }

  function issueToken(user: User, sessionId = random.createUuid()): Session {
    const nowMs = clock.getTime();
    const expiryMs = nowMs + TOKEN_LIFETIME_MS;
    const token = encodeToken({
      sub: user.id,
      sid: sessionId,
      iat: nowMs / 1000,
      exp: expiryMs / 1000,
    });
    tokens.set(token, { user, sessionId, expiryMs });
    activeSessionIds.add(sessionId);
    const body = bodiesById.get(user.bodyId!)!;
    return {
      token,
      user: { ...user },
      body: { ...body },
      serverTime: toTimestamp(nowMs),
      isFirstSignIn: false,
    };
  }

  return {
    issueToken,
    getMembershipVersion: () => membershipVersion,
    getSignInCode: (email: string) => codesByEmail.get(email)!,
    listUsers: (bodyId: string) =>
      [...usersByEmail.values()].filter(user => user.bodyId === bodyId),
    revokeSession: (sessionId: string) => activeSessionIds.delete(sessionId),
    revokeAllSessions: () => activeSessionIds.clear(),

    addBody(domain: string): Body {
      const createdAt = toTimestamp(clock.getTime());
      const body: Body = {
        id: random.createUuid(),
        name: 'Miguelete Civil Defence',
        type: 'civil_defence',
        country: 'UY',
        region: 'Montevideo',
        regionBounds: null,
        contactEmail: `admin@${domain}`,
        allowedDomains: [domain],
        status: 'approved',
        rejectReason: null,
        createdAt,
        reviewedAt: createdAt,
      };
      bodiesById.set(body.id, body);
      return body;
    },

    addUser(body: Body, localPart: string, role: MemberRole): User {
      const user: User = {
        id: random.createUuid(),
        bodyId: body.id,
        email: `${localPart}@${body.allowedDomains[0]}`,
        displayName: localPart,
        role,
        active: true,
        language: 'en',
        invitedBy: null,
        createdAt: toTimestamp(clock.getTime()),
        lastContactAt: null,
      };
      usersByEmail.set(user.email, user);
      membershipVersion += 1;
      return user;
    },

    updateUser(email: string, update: Partial<User>) {
      Object.assign(usersByEmail.get(email)!, update);
      membershipVersion += 1;
    },

    setSuspended(bodyId: string, isSuspended: boolean) {
      bodiesById.get(bodyId)!.status = isSuspended ? 'suspended' : 'approved';
      membershipVersion += 1;
    },

    sendSignInCode(email: string) {
      codesByEmail.set(findUser(email).email, String(random.drawInteger(100_000, 999_999)));
    },

    verifySignInCode(email: string, code: string) {
      const user = findUser(email);
      if (!code || codesByEmail.get(email) !== code)
        throw new ApiError('invalid_code', 'code does not match');
      codesByEmail.delete(email);
      return issueToken(user);
    },

    verifyToken(token: string) {
      const issued = tokens.get(token);
      if (issued && clock.getTime() < issued.expiryMs) {
        assertAccess(issued.user);
        if (activeSessionIds.has(issued.sessionId)) return issued;
      }
      throw new ApiError('unauthenticated', 'bearer token is missing, invalid, expired or revoked');
    },
  };
}
