import { SIGN_IN_CODE_LENGTH } from '@reliefmark/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../hooks/useRuntime';
import { extractSignInCode } from '../../services/accounts/signIn';
import { createThemedStyles, getTextMetrics, SPACING } from '../../theme/theme';
import { getFailureCode } from './signInFailure';
import { SignInFailureBanner } from './SignInFailureBanner';
import { StepCard } from './StepCard';
import type { SignInFlow } from './useSignInFlow';

/** Each resend invalidates the code that is in transit, and counts against the server's quota. */
const RESEND_COOLDOWN_SECONDS = 30;

export function CodeStep({ flow }: { flow: SignInFlow }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { clock } = useRuntime().adapters;
  const [code, setCode] = useState('');
  const [hasLengthError, setHasLengthError] = useState(false);
  const [cooldownSeconds, setCooldownSeconds] = useState(0);
  const isCodeRejected = getFailureCode(flow.failure) === 'invalid_code';

  useEffect(() => {
    if (cooldownSeconds === 0) return undefined;
    return clock.startTimer(() => setCooldownSeconds(cooldownSeconds - 1), 1000);
  }, [clock, cooldownSeconds]);

  async function submitCode(digits: string): Promise<void> {
    if (digits.length !== SIGN_IN_CODE_LENGTH) return setHasLengthError(true);
    const { failure } = await flow.submitCode(digits);
    // After any other failure the code is still valid, so it stays for the retry.
    if (getFailureCode(failure) === 'invalid_code') {
      setCode(current => (current === digits ? '' : current));
    }
  }

  function changeCode(text: string): void {
    const digits = extractSignInCode(text);
    setCode(digits);
    setHasLengthError(false);
    if (digits !== code && digits.length >= SIGN_IN_CODE_LENGTH) void submitCode(digits);
  }

  async function resendCode(): Promise<void> {
    if (!(await flow.requestCode()).isSuccess) return;
    changeCode('');
    setCooldownSeconds(RESEND_COOLDOWN_SECONDS);
    showToast(t('signIn.code.resent'));
  }

  function getFieldError(): string | undefined {
    if (hasLengthError) return t('signIn.code.wrongLength');
    return isCodeRejected ? t('signIn.code.rejected') : undefined;
  }

  return (
    <StepCard
      title={t('signIn.code.title')}
      description={t('signIn.code.description')}
      email={flow.email}
    >
      <TextField
        autoFocus
        label={t('signIn.code.label')}
        value={code}
        hint={t('signIn.code.hint')}
        error={getFieldError()}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        style={styles.codeInput}
      />
      {!isCodeRejected && <SignInFailureBanner flow={flow} />}
      <Button
        label={t('signIn.code.submit')}
        isBusy={flow.runningOperation === 'verify_code'}
        onPress={() => submitCode(code)}
      />
      <Button
        variant="outline"
        label={
          cooldownSeconds > 0
            ? t('signIn.code.resendIn', { seconds: cooldownSeconds })
            : t('signIn.code.resend')
        }
        disabled={cooldownSeconds > 0}
        isBusy={flow.runningOperation === 'request_code'}
        onPress={resendCode}
      />
    </StepCard>
  );
}

const useStyles = createThemedStyles(theme => ({
  codeInput: {
    fontSize: getTextMetrics(theme, 'title').fontSize,
    fontWeight: '700',
    letterSpacing: SPACING.sm / theme.textScale,
    textAlign: 'center',
  },
}));
