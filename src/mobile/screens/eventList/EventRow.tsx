import { type Coordinates, getDistanceM, getEventReference } from '@reliefmark/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EventAddress, EventAvatar } from '../../components/event/EventHeading';
import { SeverityBadge } from '../../components/event/SeverityBadge';
import { SyncStateLabel } from '../../components/event/SyncStateLabel';
import { Touchable } from '../../components/Touchable';
import type { LocalEvent } from '../../database/events';
import { useFormatter } from '../../hooks/useFormatter';
import { findExcerpt } from '../../services/search/findExcerpt';
import { MAX_ICON_TEXT_SCALE, SPACING, useTheme } from '../../theme/theme';

interface EventRowProps {
  event: LocalEvent;
  /** Where distances are measured from. */
  origin: Coordinates | null;
  /** During a search the row also shows its reference, and the matching passage or its author. */
  searchTerms: readonly string[] | null;
  getMemberName(userId: string): string;
  onPress(eventId: string): void;
}

export const EventRow = memo(function EventRow({
  event,
  origin,
  searchTerms,
  getMemberName,
  onPress,
}: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const { formatAge, formatDistance, formatEventType } = useFormatter();
  const facts = [t('eventList.homelessCount', { count: event.homelessCount })];
  if (origin) facts.push(formatDistance(getDistanceM(origin, event)));

  return (
    <Touchable testID="event-row" onPress={() => onPress(event.id)} style={styles.row}>
      {textScale <= MAX_ICON_TEXT_SCALE && <EventAvatar event={event} />}
      <View style={styles.content}>
        <View style={[styles.line, styles.titleLine]}>
          <AppText weight="bold" numberOfLines={2} style={styles.title}>
            {formatEventType(event)}
          </AppText>
          <View style={styles.line}>
            {event.syncState !== 'synced' && <SyncStateLabel syncState={event.syncState} />}
            <AppText variant="caption" tone="secondary">
              {formatAge(event.createdAt)}
            </AppText>
          </View>
        </View>
        <EventAddress address={event.address} numberOfLines={2} />
        {searchTerms && (
          <AppText variant="caption" tone="label" numberOfLines={Math.round(textScale)}>
            {`${getEventReference(event.id)} · ${findExcerpt(event, searchTerms) ?? getMemberName(event.authorId)}`}
          </AppText>
        )}
        <View style={styles.line}>
          <AppText variant="secondary" tone="secondary" style={styles.content}>
            <AppText variant="secondary" weight="bold" color={colors.status[event.status].text}>
              {t(`event.status.${event.status}`)}
            </AppText>
            {facts.map(fact => `\u00a0· ${fact.replace(' ', '\u00a0')}`).join('')}
          </AppText>
          <SeverityBadge severity={event.severity} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  titleLine: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
});
