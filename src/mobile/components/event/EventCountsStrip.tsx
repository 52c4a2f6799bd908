import { EVENT_STATUSES, type EventStatus } from '@reliefmark/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { type EventFilter, UNCLOSED_STATUSES } from '../../services/eventQuery/eventFilter';
import { countHomeless, type EventTotals } from '../../services/eventQuery/eventTotals';
import { useTheme } from '../../theme/theme';
import { CountsStrip } from '../CountsStrip';

interface EventCountsStripProps {
  totals: EventTotals;
  /** Makes the tiles checkboxes that show this filter. */
  filter?: Pick<EventFilter, 'statuses' | 'hasHomeless'>;
  onPressStatus(status: EventStatus): void;
  onPressHomeless(countedStatuses: readonly EventStatus[]): void;
}

/** Homeless people are counted at events of the chosen statuses, or else at those not closed. */
export function EventCountsStrip({
  totals,
  filter,
  onPressStatus,
  onPressHomeless,
}: EventCountsStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const countedStatuses = filter?.statuses.length ? filter.statuses : UNCLOSED_STATUSES;
  return (
    <CountsStrip
      tiles={[
        ...EVENT_STATUSES.map(status => ({
          label: t(`eventList.counts.${status}`),
          value: formatNumber(totals.byStatus[status]),
          color: colors.status[status].fill,
          isSelected: filter?.statuses.includes(status),
          onPress: () => onPressStatus(status),
        })),
        {
          label: t('eventList.counts.homeless'),
          value: formatNumber(countHomeless(totals, countedStatuses)),
          color: colors.primary.fill,
          isSelected: filter?.hasHomeless,
          onPress: () => onPressHomeless(countedStatuses),
        },
      ]}
    />
  );
}
