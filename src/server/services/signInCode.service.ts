import { randomInt, randomUUID } from 'node:crypto';
import { ApiError, type Language, SIGN_IN_CODE_LENGTH, type User } from '@reliefmark/domain';
import {
  deleteSignInCodes,
  insertSignInCode,
  listSignInCodes,
  type SignInCode,
  updateSignInCode,
} from '../models/signInCode.model';
import { lockUser } from '../models/user.model';
import type { ServiceContext } from './context';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;

/** The per-address limits keep one client from exhausting an email's daily quota. */
const ISSUE_LIMITS = [
  { maxCount: 5, windowMs: 15 * MINUTE_MS, isPerAddress: true },
  { maxCount: 10, windowMs: DAY_MS, isPerAddress: true },
  { maxCount: 40, windowMs: DAY_MS, isPerAddress: false },
];

export interface SignInCodeService {
  sendCode(user: User, clientAddress: string, language: Language): Promise<void>;
  /** Consumes the code, or throws `invalid_code`. */
  verifyCode(user: User, code: string): Promise<void>;
}

/** Milliseconds until every limit admits another code; `codes` is newest first. */
function getIssueDelayMs(codes: SignInCode[], ipHash: string, nowMs: number): number {
  const delays = ISSUE_LIMITS.map(({ maxCount, windowMs, isPerAddress }) => {
    const limitingCode = codes.filter(code => !isPerAddress || code.ipHash === ipHash)[
      maxCount - 1
    ];
    return limitingCode ? limitingCode.issuedAt + windowMs - nowMs : 0;
  });
  return Math.max(...delays);
}

/** Each transaction locks the user's row first, so that the limits hold across instances. */
export function createSignInCodeService({
  storage,
  mail,
  logger,
  getTime,
}: ServiceContext): SignInCodeService {
  function hashCode(user: User, code: string): string {
    return storage.cipher.computeHash('sign_in_code', `${user.id}:${code}`);
  }

  return {
    async sendCode(user, clientAddress, language) {
      const id = randomUUID();
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      const ipHash = storage.cipher.computeHash('ip_address', clientAddress);

      await storage.runTransaction(async transaction => {
        await lockUser(transaction, user.id);
        const codes = await listSignInCodes(transaction, user.id);
        // Only the newest code is valid, so the order must not depend on an instance's clock.
        const issuedAt = Math.max(getTime(), (codes[0]?.issuedAt ?? 0) + 1);
        const delayMs = getIssueDelayMs(codes, ipHash, issuedAt);
        if (delayMs > 0) {
          throw new ApiError('rate_limited', 'too many sign-in codes were requested for email', {
            retryAfterSeconds: Math.ceil(delayMs / 1000),
          });
        }
        await deleteSignInCodes(
          transaction,
          codes
            .filter(candidate => candidate.issuedAt < issuedAt - DAY_MS)
            .map(expired => expired.id),
        );
        await insertSignInCode(transaction, {
          id,
          userId: user.id,
          codeHash: hashCode(user, code),
          ipHash,
          failedAttemptCount: 0,
          issuedAt,
        });
      });

      try {
        await mail.sendMail({ to: user.email, language, template: 'signInCode', values: { code } });
      } catch (error) {
        logger.error({ error }, 'sign-in code delivery failed');
        // An undelivered code with no failed attempt is not rate-limited and supersedes no other.
        await storage.runTransaction(async transaction => {
          await lockUser(transaction, user.id);
          const issuedCode = (await listSignInCodes(transaction, user.id)).find(
            candidate => candidate.id === id,
          );
          if (issuedCode?.failedAttemptCount === 0) await deleteSignInCodes(transaction, [id]);
        });
        throw new ApiError('unavailable', 'the SMTP server did not accept the sign-in code');
      }
    },

    async verifyCode(user, code) {
      const isAccepted = await storage.runTransaction(async transaction => {
        await lockUser(transaction, user.id);
        const [activeCode] = await listSignInCodes(transaction, user.id);
        if (!activeCode?.codeHash || getTime() >= activeCode.issuedAt + CODE_LIFETIME_MS)
          return false;

        const isMatch = activeCode.codeHash === hashCode(user, code);
        const failedAttemptCount = activeCode.failedAttemptCount + (isMatch ? 0 : 1);
        const isInvalidated = isMatch || failedAttemptCount >= MAX_FAILED_ATTEMPTS;
        await updateSignInCode(transaction, activeCode.id, {
          failedAttemptCount,
          codeHash: isInvalidated ? null : activeCode.codeHash,
        });
        return isMatch;
      });
      if (!isAccepted) throw new ApiError('invalid_code', 'code is wrong, expired or already used');
    },
  };
}
