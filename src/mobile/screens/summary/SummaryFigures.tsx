import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EventCountsStrip } from '../../components/event/EventCountsStrip';
import { EVENT_TYPE_ICONS } from '../../components/event/eventIcons';
import { SeverityBadge } from '../../components/event/SeverityBadge';
import { Icon } from '../../components/Icon';
import { UNCLOSED_STATUSES } from '../../services/eventQuery/eventFilter';
import { countHomeless } from '../../services/eventQuery/eventTotals';
import { listSeverities, listTypesByCount } from '../../services/summary/eventSummary';
import { useTheme } from '../../theme/theme';
import { DailyChart } from './DailyChart';
import { FigureRows } from './FigureRows';
import { UnattendedBanner } from './SummaryBanners';
import type { SummaryState } from './useSummary';

const HOMELESS_GROUPS = [
  { name: 'unclosed', statuses: UNCLOSED_STATUSES },
  { name: 'closed', statuses: ['closed'] },
] as const;

export function SummaryFigures({ summary }: { summary: SummaryState }): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const { openList, period, totals } = summary;
  return (
    <>
      <EventCountsStrip
        totals={totals}
        onPressStatus={status => openList({ statuses: [status] })}
        onPressHomeless={statuses => openList({ statuses, hasHomeless: true })}
      />
      <AppText variant="caption" tone="secondary">
        {t('summary.homeless.note')}
      </AppText>
      <UnattendedBanner summary={summary} />
      <DailyChart key={period} summary={summary} />
      <Card title={t('summary.byType')}>
        <FigureRows
          figures={listTypesByCount(totals).map(type => ({
            label: t(`event.type.${type}`),
            count: totals.byType[type],
            leading: (
              <Icon
                glyph={EVENT_TYPE_ICONS[type]}
                color={colors.text.primary}
                size={18 * textScale}
              />
            ),
            onPress: () => openList({ types: [type] }),
          }))}
        />
      </Card>
      <Card title={t('summary.bySeverity')}>
        <FigureRows
          figures={listSeverities(totals).map(severity => ({
            label: t(`event.severity.${severity}`),
            count: totals.bySeverity[severity],
            leading: <SeverityBadge severity={severity} />,
            onPress: () => openList({ severities: [severity] }),
          }))}
        />
      </Card>
      <Card title={t('event.field.homelessCount')}>
        <FigureRows
          hasBars={false}
          figures={HOMELESS_GROUPS.map(({ name, statuses }) => ({
            label: t(`summary.homeless.${name}`),
            count: countHomeless(totals, statuses),
            onPress: () => openList({ statuses, hasHomeless: true }),
          }))}
        />
      </Card>
    </>
  );
}
