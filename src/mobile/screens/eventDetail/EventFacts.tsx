import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EventHeading } from '../../components/event/EventHeading';
import { SyncStateLabel } from '../../components/event/SyncStateLabel';
import { Icon, type IconGlyph } from '../../components/Icon';
import { MiniMap } from '../../components/map/MiniMap';
import { TextButton } from '../../components/TextButton';
import type { LocalEvent } from '../../database/events';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTextContext } from '../../hooks/useTextContext';
import { useRuntime } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackScreenProps } from '../../navigation/routes';
import { describeLocation, hasApproximateAddress } from '../../services/records/recordText';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme/theme';

const MAP_HEIGHT = 104;

function FactTile({
  icon,
  label,
  value,
}: {
  icon: IconGlyph;
  label: string;
  value: string;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <View accessible style={styles.tile}>
      {!isNarrow && <Icon glyph={icon} color={colors.text.secondary} />}
      <View style={styles.tileText}>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <AppText weight="bold">{value}</AppText>
      </View>
    </View>
  );
}

export function EventFacts({ event, onShare }: { event: LocalEvent; onShare(): void }): ReactNode {
  const styles = useStyles();
  const { MapRenderer } = useRuntime().adapters;
  const navigation = useNavigation<StackScreenProps<'EventDetail'>['navigation']>();
  const { filter } = useWorkspace().stores;
  const textContext = useTextContext();
  const { t, formatter, getMemberName } = textContext;
  const createdTime = formatter.formatDateTime(event.createdAt);
  const updatedTime = formatter.formatDateTime(event.updatedAt);
  const facts = [
    [Users, t('eventDetail.homeless'), formatter.formatNumber(event.homelessCount)],
    [TriangleAlert, t('event.field.severity'), formatter.formatSeverity(event.severity)],
    [Footprints, t('eventDetail.access'), formatter.formatAccess(event.accessCondition)],
    [House, t('eventDetail.occupancy'), formatter.formatOccupancy(event.occupancyType)],
  ] as const;

  function showOnMap(): void {
    filter.getState().revealEvent(event);
    navigation.popTo('Tabs', { screen: 'Map', params: { focusEventId: event.id } });
  }

  return (
    <Card style={styles.card}>
      <EventHeading event={event} />
      {hasApproximateAddress(event) && (
        <AppText variant="secondary" tone="warning">
          {t('eventDetail.approximateAddressHint')}
        </AppText>
      )}
      <View style={styles.tiles}>
        {facts.map(([icon, label, value]) => (
          <FactTile key={label} icon={icon} label={label} value={value} />
        ))}
      </View>
      {event.notes ? <AppText selectable>{event.notes}</AppText> : null}
      <View style={styles.map}>
        <MiniMap coordinates={event} type={event.type} status={event.status} height={MAP_HEIGHT} />
        <AppText selectable variant="secondary" style={styles.coordinates}>
          {describeLocation(event, textContext)}
        </AppText>
      </View>
      <View style={styles.provenance}>
        <View style={styles.times}>
          <AppText variant="caption" tone="secondary">
            {t('eventDetail.recordedBy', {
              name: getMemberName(event.authorId),
              time: createdTime,
            })}
          </AppText>
          {event.version > 1 && (
            <AppText variant="caption" tone="secondary">
              {t('eventDetail.updated', { time: updatedTime })}
            </AppText>
          )}
        </View>
        <SyncStateLabel syncState={event.syncState} />
      </View>
      <View style={styles.actions}>
        {MapRenderer && (
          <TextButton icon={MapIcon} label={t('eventDetail.showOnMap')} onPress={showOnMap} />
        )}
        <TextButton icon={Share} label={t('eventDetail.share')} onPress={onShare} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  card: { paddingBottom: 0 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120 * textScale,
    minWidth: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.inset,
  },
  tileText: { flex: 1 },
  map: { overflow: 'hidden', borderRadius: RADIUS.inset, backgroundColor: colors.inset },
  coordinates: { padding: SPACING.sm },
  provenance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },
  times: { flexGrow: 1, flexShrink: 1, flexBasis: 200 * textScale },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
