import { ApiError, isAccessRevokedCode } from '@reliefmark/domain';
import type { TFunction } from 'i18next';
import { describeError } from '../../services/errorMessages';

/** It holds no text, so that a change of language also translates a failure that is on screen. */
export type SignInFailure =
  | { source: 'start' | 'verification'; error: unknown }
  | { source: 'authenticator'; status: 'no_credential' | 'failed' };

export function getFailureCode(failure: SignInFailure | null): ApiError['code'] | null {
  return failure && 'error' in failure && failure.error instanceof ApiError
    ? failure.error.code
    : null;
}

export function describeSignInFailure(
  failure: SignInFailure,
  t: TFunction,
): { title: string; message: string } {
  if (failure.source === 'authenticator') {
    return {
      title: t(`signIn.passkey.failure.${failure.status}`),
      message: t('signIn.passkey.failureHint'),
    };
  }
  const code = getFailureCode(failure);
  if (code === 'invalid_passkey') {
    return { title: t('signIn.passkey.failure.invalid'), message: t('signIn.passkey.failureHint') };
  }
  if (code === 'user_not_found' || (code && isAccessRevokedCode(code))) {
    return {
      title: t(`signIn.refusal.${code}.title`),
      message: t(`signIn.refusal.${code}.message`),
    };
  }
  const isMailFailure = failure.source === 'start' && code === 'unavailable';
  return {
    title: isMailFailure ? t('signIn.failure.codeNotSent') : t('signIn.failure.notSignedIn'),
    message: describeError(failure.error, t),
  };
}
