import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color: string;
  size?: number;
}

/** A decorative icon; the control or the text beside it carries the accessible name. */
export const Icon = memo(function Icon({ glyph: Glyph, color, size = 20 }: IconProps): ReactNode {
  return <Glyph aria-hidden color={color} size={size} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
