import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from './useAsyncAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';
import { WorkspaceContext } from './useWorkspace';

/** Asks once, and a second time when the outbox is not empty. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { sessions } = useRuntime();
  const workspace = use(WorkspaceContext);

  return useAsyncAction(async () => {
    const { pendingCount = 0, failedCount = 0 } = workspace?.sync.status.getState() ?? {};
    const count = pendingCount + failedCount;
    const confirmLabel = t('settings.signOut.button');
    const confirmations =
      count === 0
        ? [
            {
              title: t('settings.signOut.title'),
              message: t('settings.signOut.message'),
              confirmLabel,
            },
          ]
        : [
            {
              title: t('settings.signOut.unsentTitle', { count }),
              message: t('settings.signOut.unsentMessage'),
              confirmLabel,
            },
            {
              title: t('settings.signOut.finalTitle'),
              message: t('settings.signOut.finalMessage'),
              confirmLabel: t('settings.signOut.finalButton'),
            },
          ];
    for (const confirmation of confirmations) {
      if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    }
    await sessions.signOut();
  }).run;
}
