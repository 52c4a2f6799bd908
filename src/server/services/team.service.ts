import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  getEmailDomain,
  type Invitation,
  isActiveAdmin,
  isBodyAdmin,
  matchesAllowedDomain,
  type Member,
  type MemberUpdate,
  type ProfileUpdate,
  type User,
} from '@reliefmark/domain';
import { deleteUserPasskeys } from '../models/passkey.model';
import { revokeUserSessions } from '../models/session.model';
import type { Storage } from '../models/storage';
import {
  insertUser,
  listBodyUsers,
  lockUser,
  type NewUser,
  updateUser,
} from '../models/user.model';
import { changeMembership, type ServiceContext } from './context';
import type { MemberSession, RequestSession } from './session.service';

export interface TeamService {
  /** Creates a user for each address in PLATFORM_ADMIN_EMAILS that has none. */
  ensurePlatformAdmins(): Promise<void>;
  listMembers(session: MemberSession): Promise<Member[]>;
  inviteUser(session: MemberSession, invitation: Invitation): Promise<User>;
  updateMember(session: MemberSession, userId: string, update: MemberUpdate): Promise<User>;
  updateProfile(session: RequestSession, update: ProfileUpdate): Promise<User>;
}

export async function insertMember(
  context: ServiceContext,
  transaction: Storage,
  member: NewUser,
): Promise<User> {
  if (context.config.platformAdminEmails.includes(member.email)) {
    throw new ApiError('email_in_use', 'email is already registered');
  }
  return insertUser(transaction, member, context.getTime());
}

/**
 * `changeMembership` for a body admin. The role is checked again under the lock, because the
 * session was verified before the request body arrived, which a client can delay.
 */
export function administerBody<Result>(
  context: ServiceContext,
  { user, body }: MemberSession,
  operation: (transaction: Storage) => Promise<Result>,
): Promise<Result> {
  return changeMembership(context, body.id, async transaction => {
    if (!isActiveAdmin((await lockUser(transaction, user.id))!)) {
      throw new ApiError('forbidden', 'user is no longer an active body_admin');
    }
    return operation(transaction);
  });
}

export function createTeamService(context: ServiceContext): TeamService {
  const { config, storage, mail, getTime } = context;

  return {
    async ensurePlatformAdmins() {
      for (const email of config.platformAdminEmails) {
        const admin: NewUser = {
          bodyId: null,
          email,
          role: 'platform_admin',
          language: 'en',
          invitedBy: null,
        };
        await insertUser(storage, admin, getTime()).catch((error: unknown) => {
          if (!(error instanceof ApiError && error.code === 'email_in_use')) throw error;
        });
      }
    },

    async listMembers(session) {
      const users = await listBodyUsers(storage, session.body.id);
      return isBodyAdmin(session.user) ? users : users.map(({ email, ...member }) => member);
    },

    async inviteUser(session, { email, role }) {
      const { user: inviter, body } = session;
      if (!matchesAllowedDomain(email, body.allowedDomains)) {
        throw new ApiError(
          'email_domain_not_allowed',
          `email domain must be one of ${body.allowedDomains.join(', ')}, received ${getEmailDomain(email)}`,
        );
      }
      const { language } = inviter;
      const user = await administerBody(context, session, transaction =>
        insertMember(context, transaction, {
          bodyId: body.id,
          email,
          role,
          language,
          invitedBy: inviter.id,
        }),
      );
      mail.queueNotification({
        to: email,
        language,
        template: 'invitation',
        values: { bodyName: body.name },
      });
      return user;
    },

    updateMember: (session, userId, update) =>
      administerBody(context, session, async transaction => {
        const { body } = session;
        const previous = await lockUser(transaction, userId);
        if (previous?.bodyId !== body.id) {
          throw new ApiError('user_not_found', 'id does not name a user of this body');
        }
        const user = { ...previous, ...update };
        await updateUser(transaction, user);
        if (
          isActiveAdmin(previous) &&
          !(await listBodyUsers(transaction, body.id)).some(isActiveAdmin)
        ) {
          throw new ApiError('last_body_admin', 'a body must keep one active body_admin');
        }
        if (!user.active) {
          // A lost phone's session and passkey must stay invalid after a reactivation.
          await revokeUserSessions(transaction, user.id, getTime());
          await deleteUserPasskeys(transaction, user.id);
        }
        return user;
      }),

    async updateProfile(session, update) {
      // A new membershipVersion would make every phone of the body reload its members.
      if (isDeepStrictEqual({ ...session.user, ...update }, session.user)) return session.user;

      async function writeProfile(transaction: Storage): Promise<User> {
        const user = { ...(await lockUser(transaction, session.user.id))!, ...update };
        await updateUser(transaction, user);
        return user;
      }
      return session.body
        ? changeMembership(context, session.body.id, writeProfile)
        : storage.runTransaction(writeProfile);
    },
  };
}
