import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { EventAddress } from '../../components/event/EventHeading';
import { EVENT_TYPE_ICONS } from '../../components/event/eventIcons';
import { SeverityBadge } from '../../components/event/SeverityBadge';
import { SyncStateLabel } from '../../components/event/SyncStateLabel';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/ModalSheet';
import { useEvent } from '../../hooks/useEvents';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/theme';

const PAGE_SIZE = 30;

interface OverlappingEventsSheetProps {
  eventIds: readonly string[];
  onSelect(eventId: string): void;
  onClose(): void;
}

function OverlappingEventRow({
  eventId,
  onPress,
}: {
  eventId: string;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatEventType, formatTimeAgo } = useFormatter();
  const event = useEvent(eventId);
  if (!event) return null;
  return (
    <>
      <Divider />
      <ListRow
        title={formatEventType(event)}
        icon={EVENT_TYPE_ICONS[event.type]}
        iconColors={colors.status[event.status]}
        trailing={<SeverityBadge severity={event.severity} />}
        onPress={onPress}
      >
        <EventAddress address={event.address} numberOfLines={2} />
        <AppText variant="secondary" tone="secondary">
          <AppText variant="secondary" weight="bold" color={colors.status[event.status].text}>
            {t(`event.status.${event.status}`)}
          </AppText>
          {` · ${formatTimeAgo(event.createdAt)}`}
        </AppText>
        {event.syncState !== 'synced' && <SyncStateLabel syncState={event.syncState} />}
      </ListRow>
    </>
  );
}

export function OverlappingEventsSheet({
  eventIds,
  onSelect,
  onClose,
}: OverlappingEventsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <ModalSheet
      title={t('map.overlapping.title', { eventCount: eventIds.length })}
      onClose={onClose}
    >
      <View>
        {eventIds.slice(0, rowCount).map(eventId => (
          <OverlappingEventRow key={eventId} eventId={eventId} onPress={() => onSelect(eventId)} />
        ))}
      </View>
      {eventIds.length > rowCount && (
        <Button
          variant="outline"
          label={t('map.overlapping.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ModalSheet>
  );
}
