import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../hooks/useRuntime';
import { useSignOut } from '../../hooks/useSignOut';

export function StorageFailureScreen(): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const { sessions } = useRuntime();
  const signOut = useSignOut();

  const reopen = useAsyncAction(async (useNewFile: boolean) => {
    const confirmation = {
      title: t('sync.storage.newFileTitle'),
      message: t('sync.storage.newFileMessage'),
      confirmLabel: t('sync.storage.newFile'),
    };
    if (useNewFile && !(await requestConfirmation(confirmation))) return;
    await sessions.reopenStorage({ useNewFile });
    if (sessions.state.getState().phase === 'storage_failed')
      showToast(t('sync.storage.stillFailing'), 'error');
  });

  const state = sessions.state.getState();
  const failure = state.phase === 'storage_failed' ? state.failure : 'unavailable';
  return (
    <Screen title={t('sync.storage.title')}>
      <EmptyState
        icon={HardDrive}
        title={t(`sync.storage.failure.${failure}.title`)}
        hint={t(`sync.storage.failure.${failure}.hint`)}
      >
        <Button label={t('common.retry')} onPress={() => reopen.run(false)} />
        {failure !== 'disk_full' && (
          <Button
            variant="outline"
            label={t('sync.storage.newFile')}
            onPress={() => reopen.run(true)}
          />
        )}
        <Button variant="text" label={t('settings.signOut.button')} onPress={signOut} />
      </EmptyState>
    </Screen>
  );
}
