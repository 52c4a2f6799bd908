import * as z from 'zod';
import { allowedDomainSchema, emailSchema } from './email';
import { type Bounds, boundsSchema } from './geometry';
import { createLineSchema, createRequiredTextSchema } from './primitives';

export const BODY_TYPES = [
  'civil_defence',
  'fire_service',
  'municipality',
  'ngo',
  'other',
] as const;
export const BODY_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export const MEMBER_ROLES = ['responder', 'body_admin'] as const;
export const LANGUAGES = ['en', 'es', 'pt-BR'] as const;

export type BodyType = (typeof BODY_TYPES)[number];
export type BodyStatus = (typeof BODY_STATUSES)[number];
export type MemberRole = (typeof MEMBER_ROLES)[number];
export type Role = MemberRole | 'platform_admin';
export type Language = (typeof LANGUAGES)[number];

export const MAX_BODY_NAME_LENGTH = 200;
export const MAX_REGION_LENGTH = 200;
export const MAX_ALLOWED_DOMAINS = 5;
export const MAX_JUSTIFICATION_LENGTH = 1000;
export const MAX_REJECT_REASON_LENGTH = 1000;
export const MAX_DISPLAY_NAME_LENGTH = 100;
export const SIGN_IN_CODE_LENGTH = 6;

export interface Body {
  id: string;
  name: string;
  type: BodyType;
  country: string;
  region: string;
  regionBounds: Bounds | null;
  contactEmail: string;
  allowedDomains: string[];
  status: BodyStatus;
  rejectReason: string | null;
  createdAt: string;
  reviewedAt: string | null;
}

export interface ReviewWarning {
  code: 'public_mail_domain' | 'domain_in_use' | 'contact_outside_domains';
  domain: string;
}

/** A body as a platform admin sees it. */
export interface ReviewedBody extends Body {
  justification: string;
  warnings: ReviewWarning[];
}

export interface User {
  id: string;
  bodyId: string | null;
  email: string;
  /** The local part of `email` until the user chooses a name. */
  displayName: string;
  role: Role;
  active: boolean;
  language: Language;
  invitedBy: string | null;
  createdAt: string;
  /** The time of the latest authenticated request; null before the first sign-in. */
  lastContactAt: string | null;
}

/** A row of `GET /users`. Only a body admin receives `email`. */
export type Member = Omit<User, 'email'> & { email?: string };

export interface Passkey {
  id: string;
  createdAt: string;
  lastUsedAt: string | null;
}

export interface Session {
  token: string;
  user: User;
  /** Null for a platform admin. */
  body: Body | null;
  serverTime: string;
  /** True in the response to a user's first successful sign-in. */
  isFirstSignIn: boolean;
}

/** The best supported language for a list of BCP 47 tags in order of preference. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const primarySubtag = tag.toLowerCase().split(/[-_]/)[0];
    const language = LANGUAGES.find(candidate => candidate.slice(0, 2) === primarySubtag);
    if (language) return language;
  }
  return 'en';
}

export const accreditationRequestSchema = z.object({
  name: createLineSchema(MAX_BODY_NAME_LENGTH),
  type: z.enum(BODY_TYPES),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'country must be an ISO 3166-1 alpha-2 code'),
  region: createLineSchema(MAX_REGION_LENGTH),
  contactEmail: emailSchema,
  allowedDomains: z
    .array(z.unknown())
    .min(1)
    .max(MAX_ALLOWED_DOMAINS)
    .pipe(z.array(allowedDomainSchema).overwrite(domains => [...new Set(domains)])),
  justification: createRequiredTextSchema(MAX_JUSTIFICATION_LENGTH),
});
export type AccreditationRequest = z.infer<typeof accreditationRequestSchema>;

export const rejectionSchema = z.object({
  reason: createRequiredTextSchema(MAX_REJECT_REASON_LENGTH),
});

export const bodyUpdateSchema = z.object({ regionBounds: boundsSchema });

export const invitationSchema = z.object({ email: emailSchema, role: z.enum(MEMBER_ROLES) });
export type Invitation = z.infer<typeof invitationSchema>;

export const memberUpdateSchema = z
  .object({ active: z.boolean(), role: z.enum(MEMBER_ROLES) })
  .partial();
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export const displayNameSchema = createLineSchema(MAX_DISPLAY_NAME_LENGTH);

export const profileUpdateSchema = z
  .object({ displayName: displayNameSchema, language: z.enum(LANGUAGES) })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
