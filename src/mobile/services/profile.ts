import { type ProfileUpdate, resolveLanguage, type User } from '@reliefmark/domain';
import type { ActiveSession } from './activeSession';

export async function updateProfile(session: ActiveSession, body: ProfileUpdate): Promise<void> {
  const { user } = await session.api.sendRequest<{ user: User }>('PATCH', '/users/me', { body });
  await session.updateAccount({ user });
}

/** Tells the server which language to write mail in. A failure is retried at the next start. */
export function reportLanguage(session: ActiveSession, locale: string): void {
  const language = resolveLanguage([locale]);
  if (language !== session.account.getState().user.language) {
    updateProfile(session, { language }).catch(() => {});
  }
}
