import type { Role } from '@reliefmark/domain';

export interface TestLogin {
  email: string;
  role: Role;
  callSign: string;
}

export const PLATFORM_ADMIN_EMAIL = 'platform-admin@reliefmark.example';

export const TEST_LOGINS: readonly TestLogin[] = [
  { email: 'responder@civildefence.example', role: 'responder', callSign: 'Boat team 2' },
  { email: 'responder2@civildefence.example', role: 'responder', callSign: 'Rescue 4' },
  { email: 'admin@civildefence.example', role: 'body_admin', callSign: 'Duty officer' },
  { email: PLATFORM_ADMIN_EMAIL, role: 'platform_admin', callSign: 'Accreditation desk' },
];

/** The code in the first of `messages` that has one. */
export function findSignInCode(messages: readonly { text: string }[]): string | undefined {
  return messages.map(message => message.text.match(/\b\d{6}\b/)?.[0]).find(Boolean);
}
