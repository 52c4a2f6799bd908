import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorPair } from '../theme/palette';
import { RADIUS, useTheme } from '../theme/theme';
import { Icon, type IconGlyph } from './Icon';

interface IconCircleProps {
  icon: IconGlyph;
  colors?: ColorPair;
  size?: number;
}

export function IconCircle({ icon, colors, size = 44 }: IconCircleProps): ReactNode {
  const theme = useTheme();
  const { fill, label } = colors ?? theme.colors.iconCircle;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Icon glyph={icon} color={label} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
