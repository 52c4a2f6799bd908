import { EVENT_STATUSES, EVENT_TYPES } from '@reliefmark/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EVENT_STATUS_ICONS, EVENT_TYPE_ICONS } from '../../components/event/eventIcons';
import { Icon, type IconGlyph } from '../../components/Icon';
import { ModalSheet } from '../../components/ModalSheet';
import { toggleValue } from '../../components/OptionList';
import { MAX_BAR_TEXT_SCALE } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useWorkspace } from '../../hooks/useWorkspace';
import { createThemedStyles, RADIUS, SHADOW, SIZE, SPACING, useTheme } from '../../theme/theme';

/** In a narrower window, at a text scale of 1, the chevron gives its room to the label. */
const MIN_CHEVRON_WINDOW_WIDTH = 360;
/** In a narrower window the sync badge leaves room only for the icon and the number of filters. */
const MIN_LABEL_WINDOW_WIDTH = 280;

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValues: readonly Value[];
  getOption(value: Value): { label: string; icon: IconGlyph };
  onChange(selectedValues: Value[]): void;
}

function ChipGroup<Value extends string>({
  label,
  values,
  selectedValues,
  getOption,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <>
      <AppText variant="secondary" weight="bold" tone="label">
        {label}
      </AppText>
      <View role="group" aria-label={label} style={useStyles().group}>
        {values.map(value => (
          <Chip
            key={value}
            role="checkbox"
            {...getOption(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => onChange(toggleValue(selectedValues, value))}
            style={{ maxWidth: '100%' }}
          />
        ))}
      </View>
    </>
  );
}

/** The chip that names the active filter, and the sheet that changes it. */
export function MapFilter({
  matchCount,
  onOpen,
}: {
  matchCount: number;
  onOpen(): void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  const hasChevron = !useIsNarrowWindow(MIN_CHEVRON_WINDOW_WIDTH);
  const hasLabel =
    useWindowDimensions().width >= MIN_LABEL_WINDOW_WIDTH * Math.min(textScale, MAX_BAR_TEXT_SCALE);
  const { filter } = useWorkspace().stores;
  const types = useStore(filter, state => state.types);
  const statuses = useStore(filter, state => state.statuses);
  const { updateFilter } = filter.getState();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  const criteria = [
    ...statuses.map(status => t(`event.status.${status}`)),
    ...types.map(type => t(`event.type.${type}`)),
  ];
  const isActive = criteria.length > 0;
  const label =
    criteria.length > 1
      ? t('map.filter.several', { filterCount: criteria.length })
      : (criteria[0] ?? t('map.filter.all'));
  const { fill, label: color } = isActive
    ? colors.primary
    : { fill: colors.card, label: colors.text.primary };

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t('map.filter.title')}
        style={[styles.chip, { backgroundColor: fill }]}
        onPress={() => {
          onOpen();
          setIsOpen(true);
        }}
      >
        <Icon glyph={SlidersHorizontal} color={color} size={18} />
        {(hasLabel || isActive) && (
          <AppText
            weight="bold"
            color={color}
            maxScale={MAX_BAR_TEXT_SCALE}
            numberOfLines={1}
            style={styles.label}
          >
            {hasLabel ? label : criteria.length}
          </AppText>
        )}
        {hasChevron && <Icon glyph={ChevronDown} color={color} size={16} />}
      </Touchable>
      {isOpen && (
        <ModalSheet
          title={t('map.filter.title')}
          onClose={closeSheet}
          footer={
            <ButtonRow>
              {isActive && (
                <Button
                  isFlexible
                  variant="outline"
                  label={t('map.filter.clear')}
                  onPress={() => updateFilter({ types: [], statuses: [] })}
                />
              )}
              <Button
                isFlexible
                label={t('map.filter.show', { count: matchCount })}
                onPress={closeSheet}
              />
            </ButtonRow>
          }
        >
          <ChipGroup
            label={t('event.field.status')}
            values={EVENT_STATUSES}
            selectedValues={statuses}
            getOption={status => ({
              label: t(`event.status.${status}`),
              icon: EVENT_STATUS_ICONS[status],
            })}
            onChange={selectedValues => updateFilter({ statuses: selectedValues })}
          />
          <ChipGroup
            label={t('event.field.type')}
            values={EVENT_TYPES}
            selectedValues={types}
            getOption={type => ({ label: t(`event.type.${type}`), icon: EVENT_TYPE_ICONS[type] })}
            onChange={selectedValues => updateFilter({ types: selectedValues })}
          />
        </ModalSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(() => ({
  chip: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    boxShadow: SHADOW.floating,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
}));
