import { ApiError, type Passkey } from '@reliefmark/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { registerPasskey } from '../../services/accounts/passkeys';
import { describeError } from '../../services/errorMessages';

interface PasskeyRegistrationAction extends AsyncAction<[]> {
  /** Null unless the latest attempt failed. Cancelling the system prompt is not a failure. */
  failureMessage: string | null;
  clearFailure(): void;
}

export function usePasskeyRegistration(
  onRegistered: (passkey: Passkey) => void,
): PasskeyRegistrationAction {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { api } = useSession();
  const { passkeys } = useRuntime().adapters;
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const clearFailure = (): void => setFailureMessage(null);

  const action = useAsyncAction(
    async () => {
      clearFailure();
      const registration = await registerPasskey(api, passkeys);
      if (registration.status === 'completed') {
        onRegistered(registration.passkey);
        showToast(t('signIn.passkeys.added'));
      } else if (registration.status === 'already_registered') {
        setFailureMessage(t('signIn.passkeys.alreadyRegistered'));
      } else if (registration.status !== 'cancelled') {
        setFailureMessage(t('signIn.passkeys.creationFailed'));
      }
    },
    error =>
      setFailureMessage(
        error instanceof ApiError && error.code === 'invalid_passkey'
          ? t('signIn.passkeys.creationFailed')
          : describeError(error, t),
      ),
  );
  return { ...action, failureMessage, clearFailure };
}
