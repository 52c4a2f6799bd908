import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MAX_ICON_TEXT_SCALE, RADIUS, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface DetailRowProps {
  icon: IconGlyph;
  label: string;
  value: string;
}

/** A labelled value on an inset that spans its card. */
export function DetailRow({ icon, label, value }: DetailRowProps): ReactNode {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  return (
    <View accessible style={styles.row}>
      {textScale <= MAX_ICON_TEXT_SCALE && <Icon glyph={icon} color={colors.text.secondary} />}
      <View style={styles.text}>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <AppText selectable weight="medium">
          {value}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.inset,
  },
  text: { flex: 1 },
}));
