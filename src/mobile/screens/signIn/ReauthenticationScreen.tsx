import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useFeedback } from '../../hooks/useFeedback';
import { useAccount } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routes';
import { CodeStep } from './CodeStep';
import { PasskeyStep } from './PasskeyStep';
import { SignInFailureBanner } from './SignInFailureBanner';
import { StepCard } from './StepCard';
import { useSignInFlow } from './useSignInFlow';

/** Sign-in for the current user after a 401. The workspace stays open behind it. */
export function ReauthenticationScreen({
  navigation,
}: StackScreenProps<'Reauthentication'>): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { user, body } = useAccount();
  const flow = useSignInFlow(user.email, () => {
    navigation.goBack();
    showToast(t('signIn.reauthentication.completed'));
  });

  return (
    <Screen title={t('signIn.reauthentication.title')} subtitle={body?.name} leading="back">
      {flow.step === 'email' && (
        <StepCard
          title={t('signIn.reauthentication.heading')}
          description={t('signIn.reauthentication.description')}
          email={user.email}
        >
          <SignInFailureBanner flow={flow} />
          <Button
            label={t('signIn.continue')}
            isBusy={flow.runningOperation !== null}
            onPress={() => flow.submitEmail(user.email)}
          />
        </StepCard>
      )}
      {flow.step === 'passkey' && <PasskeyStep flow={flow} />}
      {flow.step === 'code' && <CodeStep flow={flow} />}
      {body && (
        <>
          <Banner
            tone="info"
            icon={Smartphone}
            title={t('signIn.reauthentication.savedTitle')}
            message={t('signIn.reauthentication.savedMessage')}
          />
          <Button
            variant="text"
            label={t('signIn.reauthentication.keepRecording')}
            onPress={navigation.goBack}
          />
        </>
      )}
    </Screen>
  );
}
