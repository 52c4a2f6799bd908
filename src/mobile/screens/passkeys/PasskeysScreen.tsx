import type { Passkey } from '@reliefmark/domain';
import { useQueryClient } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard, SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FormField';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../hooks/useRuntime';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSession } from '../../hooks/useSession';
import { listPasskeys, removePasskey } from '../../services/accounts/passkeys';
import { PasskeyExplanation } from './PasskeyExplanation';
import { PasskeyRow } from './PasskeyRow';
import { usePasskeyRegistration } from './usePasskeyRegistration';

const PASSKEYS_QUERY_KEY = ['passkeys'];

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { api } = useSession();
  const isSupported = useRuntime().adapters.passkeys.isSupported();
  const queryClient = useQueryClient();
  const query = useServerQuery(PASSKEYS_QUERY_KEY, () => listPasskeys(api));

  const registration = usePasskeyRegistration(passkey => {
    queryClient.setQueryData<Passkey[]>(PASSKEYS_QUERY_KEY, (passkeys = []) => [
      ...passkeys.filter(({ id }) => id !== passkey.id),
      passkey,
    ]);
    // Supersedes the download that began when the system prompt closed, which lacks the passkey.
    void query.refetch();
  });

  async function handleRemoval(passkeyId: string): Promise<void> {
    queryClient.setQueryData(PASSKEYS_QUERY_KEY, await removePasskey(api, passkeyId));
    registration.clearFailure();
    showToast(t('signIn.passkeys.removal.completed'));
  }

  function renderPasskeys(): ReactNode {
    if (!query.data) {
      return <QueryPlaceholder query={query} errorTitle={t('signIn.passkeys.loadFailed')} />;
    }
    if (query.data.length === 0) {
      return (
        <EmptyState
          icon={KeyRound}
          title={t('signIn.passkeys.empty.title')}
          hint={isSupported ? t('signIn.passkeys.empty.hint') : undefined}
        />
      );
    }
    return (
      <>
        <SectionTitle>{t('signIn.passkeys.listTitle')}</SectionTitle>
        <RowCard>
          {query.data.map(passkey => (
            <PasskeyRow
              key={passkey.id}
              passkey={passkey}
              onRemove={() => handleRemoval(passkey.id)}
            />
          ))}
        </RowCard>
      </>
    );
  }

  const footer = isSupported && (
    <>
      {registration.failureMessage ? <FieldError>{registration.failureMessage}</FieldError> : null}
      <Button
        icon={Plus}
        label={t('signIn.passkeys.add')}
        isBusy={registration.isRunning}
        onPress={registration.run}
      />
    </>
  );

  return (
    <Screen title={t('signIn.passkeys.title')} leading="back" footer={footer}>
      <StaleDataBanner query={query} />
      {!isSupported && (
        <Banner
          tone="info"
          title={t('signIn.passkeys.unsupported.title')}
          message={t('signIn.passkeys.unsupported.message')}
        />
      )}
      {renderPasskeys()}
      <SectionTitle>{t('signIn.passkeys.explanationTitle')}</SectionTitle>
      <RowCard>
        <PasskeyExplanation />
      </RowCard>
    </Screen>
  );
}
