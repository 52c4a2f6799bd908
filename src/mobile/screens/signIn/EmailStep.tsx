import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@reliefmark/domain';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import * as z from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EMAIL_INPUT_PROPS } from '../../components/emailInputProps';
import { TextField } from '../../components/TextField';
import { SignInFailureBanner } from './SignInFailureBanner';
import { StepCard } from './StepCard';
import type { SignInFlow } from './useSignInFlow';

const emailFormSchema = z.object({ email: emailSchema });

export function EmailStep({ flow, notice }: { flow: SignInFlow; notice: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: flow.email },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => {
    // On a small phone the keyboard would cover a refusal.
    Keyboard.dismiss();
    return flow.submitEmail(email);
  });

  return (
    <StepCard title={t('signIn.title')} description={t('signIn.email.description')}>
      {flow.failure ? null : notice}
      <TextField
        {...EMAIL_INPUT_PROPS}
        ref={field.ref}
        label={t('signIn.email.label')}
        icon={Mail}
        value={field.value}
        error={fieldState.error && t('signIn.email.invalid')}
        autoComplete="email"
        textContentType="username"
        enterKeyHint="go"
        onChangeText={text => {
          field.onChange(text);
          // Drops the failure, or the pending response, for the previous address.
          flow.showStep('email');
        }}
        onSubmitEditing={() => submitForm()}
      />
      <SignInFailureBanner flow={flow} />
      <Button
        label={t('signIn.continue')}
        isBusy={flow.runningOperation !== null}
        onPress={submitForm}
      />
      <AppText variant="secondary" tone="secondary" style={styles.hint}>
        {t('signIn.email.nextStep')}
      </AppText>
    </StepCard>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
