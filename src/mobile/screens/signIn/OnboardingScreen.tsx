import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@reliefmark/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount, useSession } from '../../hooks/useSession';
import { describeError } from '../../services/errorMessages';
import { updateProfile } from '../../services/profile';
import { PasskeyExplanation } from '../passkeys/PasskeyExplanation';
import { usePasskeyRegistration } from '../passkeys/usePasskeyRegistration';
import { HeroLayout } from './HeroLayout';
import { StepCard } from './StepCard';

const displayNameFormSchema = z.object({ displayName: displayNameSchema });

interface StepProps {
  /** Called when the step is completed or skipped. */
  onFinish(): void;
}

function DisplayNameStep({ onFinish }: StepProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { user, body } = useAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });
  const { errors, isDirty } = formState;
  const hint = t('signIn.onboarding.name.hint', { displayName: user.displayName });
  const confirmDiscard = useDiscardConfirmation({
    title: t('signIn.onboarding.name.discardTitle'),
    message: hint,
  });
  const submission = useAsyncAction<[]>(
    handleSubmit(async update => {
      await updateProfile(session, update);
      onFinish();
    }),
    error => setError('root', { message: describeError(error, t) }),
  );

  async function skipStep(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onFinish();
  }

  return (
    <StepCard
      title={t('signIn.onboarding.name.title')}
      description={
        body
          ? t('signIn.onboarding.name.description')
          : t('signIn.onboarding.name.platformAdminDescription')
      }
    >
      <ControlledTextField
        control={control}
        name="displayName"
        label={t('signIn.onboarding.name.label')}
        icon={UserRound}
        hint={hint}
        invalidMessage={t('signIn.onboarding.name.required')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => submission.run()}
      />
      {errors.root?.message ? <Banner tone="error" title={errors.root.message} /> : null}
      <Button label={t('signIn.continue')} isBusy={submission.isRunning} onPress={submission.run} />
      <Button variant="text" label={t('common.notNow')} onPress={skipStep} />
    </StepCard>
  );
}

function PasskeyOfferStep({ onFinish }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning, failureMessage } = usePasskeyRegistration(onFinish);
  return (
    <StepCard
      title={t('signIn.onboarding.passkey.title')}
      description={t('signIn.onboarding.passkey.description')}
    >
      <PasskeyExplanation />
      {failureMessage ? <Banner tone="error" title={failureMessage} /> : null}
      <Button label={t('signIn.passkeys.add')} isBusy={isRunning} onPress={run} />
      <Button variant="text" label={t('common.notNow')} onPress={onFinish} />
    </StepCard>
  );
}

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession();
  const { body } = useAccount();
  const hasPasskeyStep = useRuntime().adapters.passkeys.isSupported();
  const [stepNumber, setStepNumber] = useState<1 | 2>(1);
  const finishOnboarding = (): void => account.setState({ isOnboarding: false });

  return (
    <HeroLayout
      key={stepNumber}
      title={t('signIn.onboarding.title')}
      subtitle={body?.name ?? t('common.role.platform_admin')}
      footer={
        hasPasskeyStep && (
          <AppText variant="secondary" tone="secondary">
            {t('signIn.onboarding.progress', { stepNumber, stepCount: 2 })}
          </AppText>
        )
      }
    >
      {stepNumber === 1 ? (
        <DisplayNameStep onFinish={hasPasskeyStep ? () => setStepNumber(2) : finishOnboarding} />
      ) : (
        <PasskeyOfferStep onFinish={finishOnboarding} />
      )}
    </HeroLayout>
  );
}
