import { getBearing, getDistanceM } from '@reliefmark/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EventHeading } from '../../components/event/EventHeading';
import { SeverityBadge } from '../../components/event/SeverityBadge';
import { SyncStateLabel } from '../../components/event/SyncStateLabel';
import { useIsFixStale } from '../../components/map/useIsFixStale';
import type { LocalEvent } from '../../database/events';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useFormatter } from '../../hooks/useFormatter';
import { isFixAccurate } from '../../services/records/placement';
import { createThemedStyles, RADIUS, SPACING } from '../../theme/theme';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
/** Over a shorter distance a bearing is GPS noise. */
const MIN_BEARING_DISTANCE_M = 10;

function Fact({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={useStyles().fact}>
      <AppText weight="bold">{value}</AppText>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </View>
  );
}

function DistanceFact({ event }: { event: LocalEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { fix } = useDeviceLocation();
  const isStale = useIsFixStale(fix?.timestamp);
  if (!fix || isStale) return null;
  const distanceM = getDistanceM(fix, event);
  // Inside a poor fix's accuracy circle, the event can lie in any direction.
  if (!isFixAccurate(fix) && distanceM < fix.accuracyM) return null;
  const compassPoint =
    COMPASS_POINTS[Math.round(getBearing(fix, event) / 45) % COMPASS_POINTS.length]!;
  const direction =
    distanceM < MIN_BEARING_DISTANCE_M ? '' : ` ${t(`map.compass.${compassPoint}`)}`;
  return <Fact value={formatDistance(distanceM) + direction} label={t('map.preview.fromYou')} />;
}

/** The key facts of the pin preview. */
export function PinSummary({ event }: { event: LocalEvent }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAccess, formatNumber, formatTimeAgo } = useFormatter();
  const { latestAction } = event;
  return (
    <View style={styles.summary}>
      <EventHeading event={event} />
      <View style={styles.facts}>
        <Fact value={formatNumber(event.homelessCount)} label={t('map.preview.homeless')} />
        <Fact value={formatAccess(event.accessCondition)} label={t('map.preview.access')} />
        <DistanceFact event={event} />
      </View>
      <View style={styles.footer}>
        <View style={styles.action}>
          <AppText variant="secondary" numberOfLines={2}>
            {latestAction?.text ?? t('map.preview.noAction')}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {latestAction
              ? formatTimeAgo(latestAction.occurredAt)
              : t('map.preview.recorded', { timeAgo: formatTimeAgo(event.createdAt) })}
          </AppText>
        </View>
        {event.syncState !== 'synced' && <SyncStateLabel syncState={event.syncState} />}
        <View accessible>
          <SeverityBadge severity={event.severity} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  summary: { gap: SPACING.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.inset,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  action: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * textScale },
}));
