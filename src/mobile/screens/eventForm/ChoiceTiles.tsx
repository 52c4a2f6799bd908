import { EVENT_TYPES, type EventType, type Severity, SEVERITY_LEVELS } from '@reliefmark/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EVENT_TYPE_ICONS } from '../../components/event/eventIcons';
import { FormField } from '../../components/FormField';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import type { ColorPair } from '../../theme/palette';
import { createThemedStyles, RADIUS, SIZE, SPACING, useTheme } from '../../theme/theme';

interface TileProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconGlyph;
  isChecked: boolean;
  checkedColors: ColorPair;
}

function Tile({
  label,
  icon,
  isChecked,
  checkedColors,
  onPress,
  style,
  ...touchableProps
}: TileProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useRuntime().adapters;
  const color = isChecked ? checkedColors.label : colors.text.primary;
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isChecked}
      onPress={() => {
        haptics.triggerFeedback('selection');
        onPress();
      }}
      style={[
        styles.tile,
        isChecked && { backgroundColor: checkedColors.fill, borderColor: checkedColors.fill },
        style,
      ]}
    >
      {icon && <Icon glyph={icon} color={color} size={22} />}
      <AppText
        variant={icon ? 'secondary' : 'section'}
        weight={icon ? 'medium' : 'bold'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
}

export function TypeTiles({ value, onChange }: ChoiceProps<EventType>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('event.field.type');
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.typeGroup}>
        {EVENT_TYPES.map(type => (
          <Tile
            key={type}
            label={t(`event.type.${type}`)}
            icon={EVENT_TYPE_ICONS[type]}
            isChecked={type === value}
            checkedColors={colors.primary}
            onPress={() => onChange(type)}
            style={[styles.typeTile, type === 'other' && styles.narrowTile]}
          />
        ))}
      </View>
    </FormField>
  );
}

export function SeverityTiles({ value, onChange }: ChoiceProps<Severity>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSeverity } = useFormatter();
  const label = t('event.field.severity');
  return (
    <FormField
      label={label}
      annotation={value ? formatSeverity(value) : t('eventForm.severityScale')}
    >
      <View role="radiogroup" aria-label={label} style={styles.severityGroup}>
        {SEVERITY_LEVELS.map(severity => (
          <Tile
            key={severity}
            label={String(severity)}
            aria-label={formatSeverity(severity)}
            isChecked={severity === value}
            checkedColors={colors.severity[severity]}
            onPress={() => onChange(severity)}
            style={[styles.severityTile, severity === value && styles.checkedSeverityTile]}
          />
        ))}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  label: { textAlign: 'center' },
  typeGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // A tile is at least as wide as its label, so that no language or text size breaks a word.
  typeTile: {
    flexGrow: 1,
    minWidth: '21%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  narrowTile: { minWidth: SIZE.touchTarget },
  severityGroup: { flexDirection: 'row', gap: SPACING.sm },
  severityTile: { flex: 1 },
  // The fill alone has too little contrast with the page at the lightest and darkest levels.
  checkedSeverityTile: { borderWidth: 2, borderColor: colors.markerOutline },
}));
