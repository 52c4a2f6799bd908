import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { createDayFormat } from '../../services/eventQuery/describeFilter';
import { countEventsPerDay, findPreviousEventTimeMs } from '../../services/summary/dailyCounts';
import { createThemedStyles, SPACING, useTheme } from '../../theme/theme';
import { type Figure, FigureRows } from './FigureRows';
import type { SummaryState } from './useSummary';

const MAX_BAR_HEIGHT = 84;
/** Above this text scale seven labels do not fit side by side, and the days become rows. */
const MAX_COLUMN_TEXT_SCALE = 1.3;

function DayColumns({ figures }: { figures: (Figure & { weekday: string })[] }): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const maxCount = Math.max(1, ...figures.map(figure => figure.count));
  return (
    <View style={styles.columns}>
      {figures.map(({ label, weekday, count, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${formatNumber(count)}`}
          onPress={onPress}
          style={styles.column}
        >
          <AppText variant="caption" weight="bold" tone={count > 0 ? 'primary' : 'secondary'}>
            {formatNumber(count)}
          </AppText>
          <View
            style={[
              styles.bar,
              count > 0 ? { height: (MAX_BAR_HEIGHT * count) / maxCount } : styles.emptyBar,
            ]}
          />
          <AppText variant="caption" tone="secondary">
            {weekday}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** Shows seven whole days at a time, and pages back for as long as the period has earlier events. */
export function DailyChart({ summary }: { summary: SummaryState }): ReactNode {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const { colors, textScale } = useTheme();
  const { allEvents, events, nowMs, openList } = summary;
  // The last day of each page that the user went back to. Going back skips days without events.
  const [pageEndTimesMs, setPageEndTimesMs] = useState<number[]>([]);
  const [dayFormat, weekdayFormat] = useMemo(
    () =>
      [
        createDayFormat(i18n.language),
        new Intl.DateTimeFormat(i18n.language, { weekday: 'short' }),
      ] as const,
    [i18n.language],
  );

  const days = countEventsPerDay(allEvents, pageEndTimesMs[0] ?? nowMs);
  const earlierTimeMs = findPreviousEventTimeMs(events, days[0]!.dayStartMs);
  const hasEarlierPage = earlierTimeMs !== null;
  const hasLaterPage = pageEndTimesMs.length > 0;
  const figures = days.map(({ dayStartMs, eventCount }) => ({
    label: dayFormat.format(dayStartMs),
    weekday: weekdayFormat.format(dayStartMs),
    count: eventCount,
    onPress: () => openList({ period: 'all', dayStartMs }),
  }));
  const hasColumns = textScale <= MAX_COLUMN_TEXT_SCALE;

  return (
    <Card title={t('summary.perDay.title')}>
      {hasColumns ? <DayColumns figures={figures} /> : <FigureRows figures={figures} />}
      {(hasEarlierPage || hasLaterPage) && (
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label={t('summary.perDay.earlier')}
            color={hasEarlierPage ? colors.text.link : colors.chipBorder}
            disabled={!hasEarlierPage}
            onPress={() => setPageEndTimesMs([earlierTimeMs!, ...pageEndTimesMs])}
          />
          <AppText variant="secondary" tone="secondary" aria-live="polite" style={styles.range}>
            {hasColumns && `${figures[0]!.label} – ${figures[figures.length - 1]!.label}`}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={t('summary.perDay.later')}
            color={hasLaterPage ? colors.text.link : colors.chipBorder}
            disabled={!hasLaterPage}
            onPress={() => setPageEndTimesMs(pageEndTimesMs.slice(1))}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: {
    flex: 1,
    minHeight: MAX_BAR_HEIGHT + 40,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: {
    minHeight: 3,
    alignSelf: 'stretch',
    marginHorizontal: SPACING.xs,
    borderRadius: 4,
    backgroundColor: colors.primary.fill,
  },
  emptyBar: { backgroundColor: colors.divider },
  pager: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.md },
  range: { flex: 1, textAlign: 'center' },
}));
