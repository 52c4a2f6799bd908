import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: IconGlyph;
  /** Shows a chevron, for a chip that opens a sheet of options. */
  hasMenu?: boolean;
}

/** With role `radio` or `checkbox`, `isSelected` is also the accessible state. */
export function Chip({
  label,
  isSelected = false,
  icon,
  hasMenu,
  role = 'button',
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? colors.primary.label : colors.text.primary;
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon glyph={icon} color={color} size={18} />}
      <AppText variant="secondary" weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
      {hasMenu && <Icon glyph={ChevronDown} color={color} size={16} />}
    </Touchable>
  );
}

/** Scrolls sideways, to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary.fill, backgroundColor: colors.primary.fill },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
