import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Signpost from 'lucide-react-native/icons/signpost';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EVENT_STATUS_ICONS } from '../../components/event/eventIcons';
import { SyncStateLabel } from '../../components/event/SyncStateLabel';
import { IconCircle } from '../../components/IconCircle';
import { useTextContext } from '../../hooks/useTextContext';
import type { HistoryEntry } from '../../services/records/history';
import { describeEdit } from '../../services/records/recordText';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme/theme';

const MARKER_SIZE = 28;
const ENTRY_ICONS = { create: MapPin, action: Check, edit: Pencil, geocode: Signpost };

function EntryMarker({ entry }: { entry: HistoryEntry }): ReactNode {
  const { colors } = useTheme();
  const status = entry.edits.find(edit => edit.field === 'status' && !edit.isIgnored)?.after.status;
  const kindColors = entry.kind === 'action' ? colors.primary : colors.neutral;
  return (
    <IconCircle
      size={MARKER_SIZE}
      icon={status ? EVENT_STATUS_ICONS[status] : ENTRY_ICONS[entry.kind]}
      colors={status ? colors.status[status] : kindColors}
    />
  );
}

function EntryWarning({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="caption" weight="bold" tone="warning">
      {children}
    </AppText>
  );
}

function ChangeText({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText selectable variant="secondary" tone="label">
      {children}
    </AppText>
  );
}

/** One entry of the timeline. The rows continue the card that the history's title begins. */
export function HistoryRow({ entry, isLast }: { entry: HistoryEntry; isLast: boolean }): ReactNode {
  const styles = useStyles();
  const textContext = useTextContext();
  const { t, formatter, getMemberName } = textContext;
  const { kind, text, loggedAt, syncState } = entry;
  const byline = [
    kind === 'geocode' ? t('eventDetail.history.automatic') : getMemberName(entry.authorId),
    formatter.formatShortDateTime(entry.time),
    loggedAt && t('eventDetail.history.logged', { time: formatter.formatShortDateTime(loggedAt) }),
  ];

  return (
    <View testID="history-entry" style={[styles.row, isLast && styles.lastRow]}>
      <View style={styles.markerColumn}>
        <EntryMarker entry={entry} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>
        {kind === 'action' && <AppText selectable>{text}</AppText>}
        {kind === 'create' && <ChangeText>{t('eventDetail.history.created')}</ChangeText>}
        {kind === 'geocode' && (
          <ChangeText>{t('eventDetail.history.addressFound', { address: text })}</ChangeText>
        )}
        {entry.edits.map(edit => (
          <Fragment key={edit.field}>
            <ChangeText>{describeEdit(edit, textContext)}</ChangeText>
            {edit.isIgnored && <EntryWarning>{t('eventDetail.history.ignored')}</EntryWarning>}
            {edit.replacedByAuthorId && (
              <EntryWarning>
                {t('eventDetail.history.replaced', {
                  name: getMemberName(edit.replacedByAuthorId),
                })}
              </EntryWarning>
            )}
          </Fragment>
        ))}
        {entry.isAfterClosing && (
          <EntryWarning>{t('eventDetail.history.afterClosing')}</EntryWarning>
        )}
        <AppText variant="caption" tone="secondary">
          {byline.filter(Boolean).join(' · ')}
        </AppText>
        {syncState !== 'synced' && <SyncStateLabel syncState={syncState} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 1,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  markerColumn: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  content: { flex: 1, gap: 2, paddingTop: 3, paddingBottom: SPACING.lg },
}));
