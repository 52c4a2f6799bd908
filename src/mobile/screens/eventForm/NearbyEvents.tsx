import { useNavigation } from '@react-navigation/native';
import { type Coordinates, type EventRecord, getDistanceM } from '@reliefmark/domain';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { EventAvatar } from '../../components/event/EventHeading';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackScreenProps } from '../../navigation/routes';
import { findNearbyEvents, NEARBY_RADIUS_M } from '../../services/records/nearbyEvents';
import { createThemedStyles, SIZE, SPACING } from '../../theme/theme';

const MAX_ROW_COUNT = 3;

/** Scans all events once for each position; a later commit costs only its own events. */
function useNearbyEvents({ lat, lng }: Coordinates): EventRecord[] {
  const store = useWorkspace().stores.events;
  const loadState = useStore(store, state => state.loadState);
  const [events, setEvents] = useState<EventRecord[]>([]);
  useEffect(() => {
    setEvents(findNearbyEvents(store.getState().eventsById.values(), { lat, lng }));
    return store.subscribe(({ updates }) =>
      setEvents(previous =>
        findNearbyEvents(
          [...previous.filter(event => !updates.has(event.id)), ...updates.values()],
          { lat, lng },
        ),
      ),
    );
  }, [lat, lng, loadState, store]);
  return events;
}

function NearbyEventRow({ event, center }: { event: EventRecord; center: Coordinates }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const navigation = useNavigation<StackScreenProps<'EventForm'>['navigation']>();
  const { formatDistance, formatEventType, formatTimeAgo } = useFormatter();
  const eventId = event.id;
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('EventDetail', { eventId })}
      >
        {!isNarrow && <EventAvatar event={event} />}
        <View style={styles.text}>
          <AppText variant="secondary" weight="bold" numberOfLines={2}>
            {formatEventType(event)} · {formatDistance(getDistanceM(center, event))}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {[t(`event.status.${event.status}`), formatTimeAgo(event.createdAt), event.address]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <TextButton
        label={t('event.addAction')}
        onPress={() => navigation.replace('AddAction', { eventId })}
      />
    </View>
  );
}

interface NearbyEventsProps {
  center: Coordinates;
  /** The event being recorded, which is stored before the form closes. */
  ownEventId: string;
}

/** Possible duplicates. It is only a hint, because neighbouring sites are usually separate events. */
export function NearbyEvents({ center, ownEventId }: NearbyEventsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const events = useNearbyEvents(center).filter(event => event.id !== ownEventId);
  if (isDismissed || events.length === 0) return null;
  return (
    <RowCard>
      <View style={styles.header}>
        <View role="status" style={styles.text}>
          <AppText variant="secondary" weight="bold" tone="warning">
            {t('eventForm.nearby.title', { count: events.length, radius: NEARBY_RADIUS_M })}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('eventForm.nearby.hint')}
          </AppText>
        </View>
        <IconButton
          icon={X}
          label={t('eventForm.nearby.dismiss')}
          onPress={() => setIsDismissed(true)}
        />
      </View>
      {events.slice(0, MAX_ROW_COUNT).map(event => (
        <NearbyEventRow key={event.id} event={event} center={center} />
      ))}
    </RowCard>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    paddingVertical: SPACING.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140 * textScale,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
}));
