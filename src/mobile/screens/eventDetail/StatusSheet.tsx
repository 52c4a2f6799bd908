import { type EventRecord, type EventStatus, getAllowedStatuses } from '@reliefmark/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EVENT_STATUS_ICONS } from '../../components/event/eventIcons';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useTheme } from '../../theme/theme';

export function StatusSheet({
  event,
  onClose,
}: {
  event: EventRecord;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { recorder } = useWorkspace();
  const { showToast } = useFeedback();
  const statuses = getAllowedStatuses(useAccount().user, event.status);
  const statusChange = useAsyncAction(async (status: EventStatus) => {
    await recorder.updateEvent(event.id, { status });
    onClose();
    showToast(t(`eventDetail.status.saved.${status}`));
  });

  return (
    <ModalSheet title={t('eventDetail.changeStatus')} onClose={onClose}>
      {statuses.length === 0 && (
        <Banner
          tone="info"
          title={t('eventDetail.status.closedTitle')}
          message={t('eventDetail.status.adminOnly')}
        />
      )}
      {statuses.map(status => (
        <ListRow
          key={status}
          icon={status === 'open' ? RotateCcw : EVENT_STATUS_ICONS[status]}
          iconColors={colors.status[status]}
          title={status === 'open' ? t('eventDetail.status.reopen') : t(`event.status.${status}`)}
          subtitle={t(`eventDetail.status.description.${status}`)}
          onPress={() => statusChange.run(status)}
        />
      ))}
    </ModalSheet>
  );
}
