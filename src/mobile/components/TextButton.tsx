import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconGlyph;
}

/** A full-size touch target with no padding, for an action at the end of a line of text. */
export function TextButton({ label, icon, ...touchableProps }: TextButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps} style={styles.button}>
      {icon && <Icon glyph={icon} color={colors.text.link} size={18} />}
      <AppText variant="secondary" weight="bold" tone="link" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
