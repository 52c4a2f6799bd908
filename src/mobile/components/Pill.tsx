import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorPair } from '../theme/palette';
import { RADIUS, SPACING } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface PillProps {
  label: string;
  colors: ColorPair;
  icon?: IconGlyph;
}

export function Pill({ label, colors, icon }: PillProps): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: colors.fill }]}>
      {icon && <Icon glyph={icon} color={colors.label} size={14} />}
      <AppText variant="caption" weight="bold" color={colors.label} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  pill: {
    maxWidth: '100%',
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
