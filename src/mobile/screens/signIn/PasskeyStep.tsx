import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SignInFailureBanner } from './SignInFailureBanner';
import { StepCard } from './StepCard';
import type { SignInFlow } from './useSignInFlow';

export function PasskeyStep({ flow }: { flow: SignInFlow }): ReactNode {
  const { t } = useTranslation();
  return (
    <StepCard
      title={t('signIn.passkey.title')}
      description={t('signIn.passkey.description')}
      email={flow.email}
    >
      <SignInFailureBanner flow={flow} />
      <Button
        icon={FingerprintPattern}
        label={t('signIn.passkey.use')}
        isBusy={flow.runningOperation === 'start'}
        onPress={() => flow.submitEmail(flow.email)}
      />
      <Button
        variant="outline"
        icon={Mail}
        label={t('signIn.passkey.useCode')}
        isBusy={flow.runningOperation === 'request_code'}
        onPress={flow.requestCode}
      />
    </StepCard>
  );
}
