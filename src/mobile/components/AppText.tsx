import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ThemeColors } from '../theme/palette';
import { getTextMetrics, type TextVariant, useTheme } from '../theme/theme';

const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const;
const REGULAR_VARIANTS: readonly TextVariant[] = ['caption', 'secondary', 'body'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof ThemeColors['text'];
  /** A theme colour that replaces `tone`, for text on a filled surface. */
  color?: string;
  weight?: keyof typeof FONT_WEIGHTS;
  /** Caps the text scale, for bars and badges that cannot grow. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  color,
  weight,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  const baseStyle = {
    ...getTextMetrics(theme, variant, maxScale),
    color: color ?? theme.colors.text[tone],
    fontWeight: FONT_WEIGHTS[weight ?? (REGULAR_VARIANTS.includes(variant) ? 'regular' : 'bold')],
  };
  return <Text {...textProps} maxFontSizeMultiplier={maxScale} style={[baseStyle, style]} />;
}
