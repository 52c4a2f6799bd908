import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, useTheme } from '../theme/theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  /** The accessible name. */
  label: string;
  color?: string;
}

export function IconButton({
  icon,
  label,
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps} aria-label={label} style={[styles.button, style]}>
      <Icon glyph={icon} color={color ?? colors.text.secondary} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
