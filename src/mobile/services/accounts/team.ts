import { isActiveAdmin, type Member, type MemberUpdate, type User } from '@reliefmark/domain';
import type { ActiveSession } from '../activeSession';
import type { Workspace } from '../workspace';

export type MemberStatus = 'active' | 'invited' | 'deactivated';

/** `invited` is an active user who has not signed in yet. */
export function getMemberStatus({ active, lastContactAt }: Member): MemberStatus {
  if (!active) return 'deactivated';
  return lastContactAt ? 'active' : 'invited';
}

export function isLastActiveAdmin(member: Member, members: readonly Member[]): boolean {
  return isActiveAdmin(member) && members.filter(isActiveAdmin).length === 1;
}

/** The member list shows the change even if the download that follows it fails. */
export async function updateMember(
  session: ActiveSession,
  { userId, membership, reloadMembers }: Workspace,
  memberId: string,
  update: MemberUpdate,
): Promise<void> {
  const { user } = await session.api.sendRequest<{ user: User }>('PATCH', `/users/${memberId}`, {
    body: update,
  });
  membership.setState(({ members }) => ({
    members: members.map(member => (member.id === memberId ? user : member)),
  }));
  // After a self-deactivation, the 403 response to this request signs the user out.
  reloadMembers().catch(() => {});
  if (memberId === userId) await session.updateAccount({ user });
}
