import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeSignInFailure, getFailureCode } from './signInFailure';
import type { SignInFlow } from './useSignInFlow';

export function SignInFailureBanner({ flow }: { flow: SignInFlow }): ReactNode {
  const { t } = useTranslation();
  if (!flow.failure) return null;
  // The limit on new codes does not invalidate the latest one.
  const mayHaveCode = getFailureCode(flow.failure) === 'rate_limited' && flow.step !== 'code';
  return (
    <>
      <Banner tone="error" {...describeSignInFailure(flow.failure, t)} />
      {mayHaveCode && (
        <Button
          variant="outline"
          label={t('signIn.code.alreadyReceived')}
          onPress={() => flow.showStep('code')}
        />
      )}
    </>
  );
}
