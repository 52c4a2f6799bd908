import { ApiError, matchesAllowedDomain, type MemberRole } from '@reliefmark/domain';
import { Semaphore } from 'async-mutex';
import type { ApiClient } from '../apiClient';
import type { Workspace } from '../workspace';
import type { EmailListEntry } from './emailList';

export const MAX_INVITATIONS_PER_BATCH = 200;
const MAX_CONCURRENT_REQUESTS = 4;

/** A `failed` address needs a correction or a retry; a `skipped` one is already a member's. */
export const INVITATION_OUTCOMES = {
  invalid_email: 'failed',
  domain_not_allowed: 'failed',
  email_in_use: 'failed',
  not_sent: 'failed',
  deactivated_member: 'skipped',
  existing_member: 'skipped',
  invited: 'succeeded',
} as const;

type InvitationStatus = keyof typeof INVITATION_OUTCOMES;

export interface InvitationResult {
  email: string;
  status: InvitationStatus;
}

export interface InvitationReport {
  /** In the order of the entries. */
  results: InvitationResult[];
  /** The failure that stopped the batch and left addresses `not_sent`; otherwise null. */
  error: unknown;
}

interface InvitationBatch {
  entries: readonly EmailListEntry[];
  role: MemberRole;
  allowedDomains: readonly string[];
  /** Stops further requests; those in flight complete. */
  signal: AbortSignal;
  onProgress(completedCount: number): void;
}

export function hasInvitationFailed({ status }: InvitationResult): boolean {
  return INVITATION_OUTCOMES[status] === 'failed';
}

/** Never rejects. A failure that is not specific to one address stops the batch. */
export async function sendInvitations(
  api: ApiClient,
  { membership, reloadMembers }: Pick<Workspace, 'membership' | 'reloadMembers'>,
  { entries, role, allowedDomains, signal, onProgress }: InvitationBatch,
): Promise<InvitationReport> {
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
  let batchError: unknown = null;
  let completedCount = 0;

  async function sendInvitation({ email, isValid }: EmailListEntry): Promise<InvitationStatus> {
    if (!isValid) return 'invalid_email';
    if (!matchesAllowedDomain(email, allowedDomains)) return 'domain_not_allowed';
    if (batchError || signal.aborted) return 'not_sent';
    try {
      await api.sendRequest('POST', '/users/invite', { body: { email, role } });
      return 'invited';
    } catch (error) {
      const code = error instanceof ApiError && error.code;
      if (code === 'email_in_use') return 'email_in_use';
      if (code === 'email_domain_not_allowed') return 'domain_not_allowed';
      batchError ??= error;
      return 'not_sent';
    }
  }

  const results = await Promise.all(
    entries.map(async entry => {
      const status = await semaphore.runExclusive(() => sendInvitation(entry));
      onProgress(++completedCount);
      return { email: entry.email, status };
    }),
  );

  const reloadError = reloadMembers().then(
    () => null,
    (error: unknown) => error,
  );
  // The server answers `email_in_use` for this body's own users too, as after a lost response.
  const conflicts = results.filter(({ status }) => status === 'email_in_use');
  const membershipError = conflicts.length > 0 ? await reloadError : null;
  const memberByEmail = new Map(
    membership.getState().members.map(member => [member.email, member]),
  );
  for (const conflict of conflicts) {
    const member = memberByEmail.get(conflict.email);
    if (member) conflict.status = member.active ? 'existing_member' : 'deactivated_member';
    else if (membershipError) conflict.status = 'not_sent';
  }
  return { results, error: batchError ?? membershipError };
}
