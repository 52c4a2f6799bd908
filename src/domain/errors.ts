export const ERROR_STATUS = {
  invalid_request: 400,
  email_domain_not_allowed: 400,
  unauthenticated: 401,
  invalid_code: 401,
  invalid_passkey: 401,
  forbidden: 403,
  user_inactive: 403,
  body_not_approved: 403,
  body_suspended: 403,
  user_not_found: 404,
  body_not_found: 404,
  event_not_found: 404,
  not_found: 404,
  email_in_use: 409,
  invalid_status_transition: 409,
  last_body_admin: 409,
  checkpoint_unknown: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The codes after which a phone signs its user out. */
const ACCESS_REVOKED_CODES = ['body_suspended', 'body_not_approved', 'user_inactive'] as const;
export type AccessRevokedCode = (typeof ACCESS_REVOKED_CODES)[number];

export function isAccessRevokedCode(code: string): code is AccessRevokedCode {
  return ACCESS_REVOKED_CODES.some(revokedCode => revokedCode === code);
}

interface ApiErrorOptions {
  /** Maps a field path to its validation message. */
  details?: Record<string, string>;
  retryAfterSeconds?: number;
  /** The received HTTP status; set by clients, because a newer server can send an unknown code. */
  status?: number;
}

/** An error in the API envelope: the server throws it, and the phone's API client rethrows it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly details?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message);
    this.code = code;
    this.status = options.status ?? ERROR_STATUS[code];
    this.details = options.details;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
