import { useIsFocused } from '@react-navigation/native';
import { resolveLanguage } from '@reliefmark/domain';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { LANGUAGE_NAMES, LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRuntime } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../../navigation/routes';
import type { SessionState } from '../../services/sessionManager';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { HeroLayout } from './HeroLayout';
import { PasskeyStep } from './PasskeyStep';
import { useSignInFlow } from './useSignInFlow';

type ForcedSignOut = NonNullable<Extract<SessionState, { phase: 'signed_out' }>['forcedSignOut']>;

function ForcedSignOutBanner({ code, unsentCount }: ForcedSignOut): ReactNode {
  const { t } = useTranslation();
  const paragraphs: string[] = [t(`signIn.forcedSignOut.reason.${code}`)];
  if (unsentCount > 0) paragraphs.push(t('signIn.forcedSignOut.unsent', { count: unsentCount }));
  return (
    <Banner
      tone="warning"
      icon={LogOut}
      title={t('signIn.forcedSignOut.title')}
      message={paragraphs.join('\n')}
    />
  );
}

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactNode {
  const { t, i18n } = useTranslation();
  const forcedSignOut = useStore(useRuntime().sessions.state, state =>
    state.phase === 'signed_out' ? state.forcedSignOut : undefined,
  );
  const flow = useSignInFlow(forcedSignOut?.email ?? '');
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const showEmailStep = (): void => flow.showStep('email');
  useHardwareBack(useIsFocused() && flow.step !== 'email', showEmailStep);

  function openAccreditationRequest(): void {
    // Clears a "Not registered" refusal, which is wrong once the request has been sent.
    showEmailStep();
    navigation.navigate('AccreditationRequest');
  }

  return (
    <HeroLayout
      title={t('signIn.appName')}
      subtitle={t('signIn.tagline')}
      footer={
        <Chip
          icon={Languages}
          label={LANGUAGE_NAMES[resolveLanguage([i18n.language])]}
          accessibilityHint={t('signIn.languageHint')}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      }
    >
      {flow.step === 'passkey' && <PasskeyStep flow={flow} />}
      {flow.step === 'code' && <CodeStep flow={flow} />}
      {flow.step === 'email' ? (
        <>
          <EmailStep
            flow={flow}
            notice={forcedSignOut && <ForcedSignOutBanner {...forcedSignOut} />}
          />
          <RowCard>
            <ListRow
              icon={ShieldCheck}
              title={t('accreditation.title')}
              titleTone="link"
              subtitle={t('signIn.accreditationHint')}
              onPress={openAccreditationRequest}
            />
          </RowCard>
        </>
      ) : (
        <Button variant="text" label={t('signIn.changeEmail')} onPress={showEmailStep} />
      )}
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </HeroLayout>
  );
}
