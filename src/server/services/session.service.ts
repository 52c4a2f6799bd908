import { randomUUID, subtle } from 'node:crypto';
import { ApiError, type Body, type Session, toTimestamp, type User } from '@reliefmark/domain';
import { jwtVerify, SignJWT } from 'jose';
import { findBody, isUnapprovedContact, toBody } from '../models/body.model';
import {
  findSessions,
  insertSession,
  revokeSession,
  type StoredSession,
} from '../models/session.model';
import { findUserByEmail, lockUser, updateLastContact } from '../models/user.model';
import type { ServiceContext } from './context';

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 3600;
const LAST_CONTACT_RESOLUTION_MS = 60_000;

export interface Account {
  user: User;
  body: Body | null;
}

export interface RequestSession extends Account {
  id: string;
}

export interface MemberSession extends RequestSession {
  body: Body;
}

export interface SessionService {
  /** Throws `user_not_found`, or the 403 that refuses this account a sign-in. */
  findSignInAccount(email: string): Promise<Account>;
  createSession(account: Account): Promise<Session>;
  refreshSession(session: RequestSession): Promise<Session>;
  endSession(session: RequestSession): Promise<void>;
  /** Checks the signature, then the session, the user and the body in the database. */
  verifySessionToken(token: string): Promise<RequestSession>;
  filterValidSessionIds(sessionIds: string[]): Promise<Set<string>>;
}

function getAccountError({ user, body }: Account): ApiError | null {
  if (!user.active) return new ApiError('user_inactive', 'user is deactivated');
  if (!body || body.status === 'approved') return null;
  const code = body.status === 'suspended' ? 'body_suspended' : 'body_not_approved';
  return new ApiError(code, `body status is ${body.status}`);
}

function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', 'bearer token is missing, invalid, expired or revoked');
}

export function createSessionService(context: ServiceContext): SessionService {
  const { config, storage, getTime } = context;
  // jose would import any other form of the key again for each token.
  const signingKey = subtle.importKey(
    'raw',
    Buffer.from(config.jwtSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  function getSessionError(session: StoredSession): ApiError | null {
    const isConfiguredAdmin = config.platformAdminEmails.includes(session.user.email);
    const isValid =
      !session.isRevoked && isConfiguredAdmin === (session.user.role === 'platform_admin');
    return getAccountError(session) ?? (isValid ? null : createUnauthenticatedError());
  }

  async function issueToken(
    { id, user, body }: RequestSession,
    isFirstSignIn: boolean,
  ): Promise<Session> {
    const issuedAt = Math.floor(getTime() / 1000);
    const token = await new SignJWT({ sid: id })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(user.id)
      .setJti(randomUUID())
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + TOKEN_LIFETIME_SECONDS)
      .sign(await signingKey);
    return { token, user, body, serverTime: toTimestamp(getTime()), isFirstSignIn };
  }

  return {
    async findSignInAccount(email) {
      const user = await findUserByEmail(
        storage,
        email,
        config.platformAdminEmails.includes(email),
      );
      if (!user) {
        throw (await isUnapprovedContact(storage, email))
          ? new ApiError('body_not_approved', 'email is the contact of an unapproved request')
          : new ApiError('user_not_found', 'email is not registered by an accredited body');
      }
      const body = user.bodyId ? await findBody(storage, user.bodyId) : null;
      const account = { user, body: body && toBody(body) };
      const error = getAccountError(account);
      if (error) throw error;
      return account;
    },

    async createSession(account) {
      const id = randomUUID();
      const nowMs = getTime();
      // The lock orders this against a deactivation, which must revoke every session.
      const user = await storage.runTransaction(async transaction => {
        const lockedUser = (await lockUser(transaction, account.user.id))!;
        const error = getAccountError({ ...account, user: lockedUser });
        if (error) throw error;
        await insertSession(transaction, { id, userId: lockedUser.id, createdAt: nowMs });
        await updateLastContact(transaction, lockedUser.id, nowMs);
        return lockedUser;
      });
      return issueToken(
        { id, user: { ...user, lastContactAt: toTimestamp(nowMs) }, body: account.body },
        user.lastContactAt === null,
      );
    },

    refreshSession: session => issueToken(session, false),

    async endSession(session) {
      await revokeSession(storage, session.id, getTime());
      context.commitEvents.emit('accessChanged');
    },

    async verifySessionToken(token) {
      const nowMs = getTime();
      const { payload } = await jwtVerify(token, await signingKey, {
        algorithms: ['HS256'],
        requiredClaims: ['exp', 'sid'],
        currentDate: new Date(nowMs),
      }).catch(() => {
        throw createUnauthenticatedError();
      });
      const [session] = await findSessions(storage, [String(payload.sid)]);
      if (!session) throw createUnauthenticatedError();
      const error = getSessionError(session);
      if (error) throw error;

      const { id, user, body } = session;
      if (
        !user.lastContactAt ||
        nowMs - Date.parse(user.lastContactAt) > LAST_CONTACT_RESOLUTION_MS
      ) {
        await updateLastContact(storage, user.id, nowMs);
      }
      return { id, user, body };
    },

    async filterValidSessionIds(sessionIds) {
      const sessions = await findSessions(storage, sessionIds);
      return new Set(
        sessions.filter(session => !getSessionError(session)).map(session => session.id),
      );
    },
  };
}
