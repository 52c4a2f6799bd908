import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** Replaces a screen's content after a read of the device database has failed. */
export function LoadFailureState({
  title,
  onRetry,
}: {
  title: string;
  onRetry(): Promise<void> | void;
}): ReactNode {
  const { t } = useTranslation();
  const retry = useAsyncAction(async () => onRetry());
  return (
    <EmptyState icon={CircleAlert} title={title} hint={t('eventList.loadFailed.hint')}>
      <Button label={t('common.retry')} isBusy={retry.isRunning} onPress={retry.run} />
    </EmptyState>
  );
}
