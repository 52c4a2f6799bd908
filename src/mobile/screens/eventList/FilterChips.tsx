import { EVENT_STATUSES, EVENT_TYPES, SEVERITY_LEVELS } from '@reliefmark/domain';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EVENT_STATUS_ICONS, EVENT_TYPE_ICONS } from '../../components/event/eventIcons';
import { ModalSheet } from '../../components/ModalSheet';
import { type Option, OptionList, toggleValue } from '../../components/OptionList';
import { OptionSheet } from '../../components/OptionSheet';
import { useFormatter } from '../../hooks/useFormatter';
import { PERIODS } from '../../services/eventQuery/eventFilter';
import { SORT_ORDERS } from '../../services/eventQuery/eventOrder';
import { SIZE, SPACING, useTheme } from '../../theme/theme';
import type { EventListState } from './useEventList';

interface MultipleChoiceChipProps<Value> {
  label: string;
  /** Called only while the sheet is open. */
  listOptions(): Option<Value>[];
  values: readonly Value[];
  matchCount: number;
  onChange(values: Value[]): void;
}

function MultipleChoiceChip<Value extends string | number>({
  label,
  listOptions,
  values,
  matchCount,
  onChange,
}: MultipleChoiceChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip label={label} hasMenu isSelected={values.length > 0} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet
          title={label}
          onClose={closeSheet}
          footer={
            <ButtonRow>
              {values.length > 0 && (
                <Button
                  label={t('eventList.filter.clear')}
                  variant="outline"
                  isFlexible
                  onPress={() => onChange([])}
                />
              )}
              <Button
                label={t('eventList.filter.show', { count: matchCount })}
                isFlexible
                onPress={closeSheet}
              />
            </ButtonRow>
          }
        >
          <OptionList
            label={label}
            options={listOptions()}
            selectedValues={values}
            isMultiple
            onPress={value => onChange(toggleValue(values, value))}
          />
        </ModalSheet>
      )}
    </>
  );
}

/** For a tablet, where a scrolling row would be cut off in the middle of the screen. */
function WrappedChips({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wrappedChips}>{children}</View>;
}

export function FilterChips({ list }: { list: EventListState }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSeverity } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'sort' | 'period' | null>(null);
  const { filter, sortOrder } = list;
  const { updateFilter } = filter;
  const matchCount = list.events.length;
  const Container = useWindowDimensions().width > SIZE.maxContentWidth ? WrappedChips : ChipRow;

  function renderToggle(name: 'isMine' | 'hasNoAction' | 'hasHomeless', label: string): ReactNode {
    return (
      <Chip
        role="checkbox"
        label={label}
        isSelected={filter[name]}
        onPress={() => updateFilter({ [name]: !filter[name] })}
      />
    );
  }

  return (
    <>
      <Container>
        <Chip
          label={t(`eventList.sort.${sortOrder}`)}
          accessibilityHint={t('eventList.sort.title')}
          isSelected
          onPress={() => setOpenSheet('sort')}
        />
        <MultipleChoiceChip
          label={t('eventList.filter.type')}
          listOptions={() =>
            EVENT_TYPES.map(value => ({
              value,
              label: t(`event.type.${value}`),
              icon: EVENT_TYPE_ICONS[value],
            }))
          }
          values={filter.types}
          matchCount={matchCount}
          onChange={types => updateFilter({ types })}
        />
        <MultipleChoiceChip
          label={t('event.field.status')}
          listOptions={() =>
            EVENT_STATUSES.map(value => ({
              value,
              label: t(`event.status.${value}`),
              icon: EVENT_STATUS_ICONS[value],
              iconColors: colors.status[value],
            }))
          }
          values={filter.statuses}
          matchCount={matchCount}
          onChange={statuses => updateFilter({ statuses })}
        />
        {renderToggle('isMine', t('eventList.filter.mine'))}
        <MultipleChoiceChip
          label={t('event.field.severity')}
          listOptions={() =>
            SEVERITY_LEVELS.map(value => ({ value, label: formatSeverity(value) })).reverse()
          }
          values={filter.severities}
          matchCount={matchCount}
          onChange={severities => updateFilter({ severities })}
        />
        <Chip
          label={t('eventList.filter.period')}
          hasMenu
          isSelected={filter.period !== 'all' || filter.dayStartMs !== null}
          onPress={() => setOpenSheet('period')}
        />
        {renderToggle('hasNoAction', t('eventList.filter.noAction'))}
        {renderToggle('hasHomeless', t('eventList.filter.withHomeless'))}
      </Container>
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('eventList.sort.title')}
          options={SORT_ORDERS.map(value => ({ value, label: t(`eventList.sort.${value}`) }))}
          value={sortOrder}
          onChange={list.setSortOrder}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'period' && (
        <OptionSheet
          title={t('eventList.filter.period')}
          options={PERIODS.map(value => ({ value, label: t(`eventList.period.${value}`) }))}
          value={filter.dayStartMs === null ? filter.period : null}
          onChange={period => updateFilter({ period, dayStartMs: null })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
