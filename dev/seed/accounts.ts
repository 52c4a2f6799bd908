import type { AccreditationRequest, MemberRole, Session } from '@reliefmark/domain';
import type { Services } from '../../src/server/services';
import type { MemberSession } from '../../src/server/services/session.service';

/** A sign-in response that is also accepted wherever a service takes a member's session. */
export type SeededMember = Session & MemberSession;

/** Signs `email` in without a code, and optionally sets the display name. */
export async function createSessionFor(
  services: Services,
  email: string,
  displayName?: string,
): Promise<SeededMember> {
  const session = await services.sessions.createSession(
    await services.sessions.findSignInAccount(email),
  );
  const verified = await services.sessions.verifySessionToken(session.token);
  const user = displayName
    ? await services.team.updateProfile(verified, { displayName })
    : session.user;
  return { ...session, id: verified.id, user, isFirstSignIn: false } as SeededMember;
}

/** Submits and approves `request`. Returns the session of its first body admin. */
export async function createApprovedBody(
  services: Services,
  request: AccreditationRequest,
  adminName?: string,
): Promise<SeededMember> {
  const { id } = await services.accreditation.submitRequest(request, 'en');
  await services.accreditation.applyDecision(id, 'approve');
  return createSessionFor(services, request.contactEmail, adminName);
}

export async function createMember(
  services: Services,
  admin: MemberSession,
  { email, role, displayName }: { email: string; role: MemberRole; displayName?: string },
): Promise<SeededMember> {
  await services.team.inviteUser(admin, { email, role });
  return createSessionFor(services, email, displayName);
}
