import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './palette';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { inset: 8, card: 12, sheet: 20, full: 999 } as const;
export const SIZE = { touchTarget: 48, button: 52, addButton: 60, maxContentWidth: 720 } as const;
export const SHADOW = {
  card: '0 1px 3px rgba(15, 23, 42, 0.14)',
  floating: '0 0 0 1px rgba(148, 163, 184, 0.35), 0 2px 8px rgba(15, 23, 42, 0.25)',
} as const;

/** Above this text scale a decorative icon gives its width to the text. */
export const MAX_ICON_TEXT_SCALE = 1.5;

/** Font size and line height at a text scale of 1. */
const TYPE_SCALE = {
  caption: [12, 16],
  secondary: [14, 20],
  body: [16, 22],
  section: [18, 24],
  header: [20, 26],
  title: [24, 30],
  hero: [32, 40],
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  /** The size at which text is drawn, relative to the default; for layouts that must reflow. */
  textScale: number;
  /** The part of `textScale` that the operating system applies by itself. */
  systemTextScale: number;
}

export function createTheme(
  colorScheme: ColorScheme,
  preferredTextScale: number,
  systemTextScale: number,
): Theme {
  return {
    colorScheme,
    colors: colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
    textScale: Math.max(preferredTextScale, systemTextScale),
    systemTextScale,
  };
}

/** Pass the same `maxScale` to the element's `maxFontSizeMultiplier`. */
export function getTextMetrics(
  theme: Theme,
  variant: TextVariant,
  maxScale = Infinity,
): { fontSize: number; lineHeight: number } {
  const [fontSize, lineHeight] = TYPE_SCALE[variant];
  const factor = Math.min(theme.textScale, maxScale) / Math.min(theme.systemTextScale, maxScale);
  return { fontSize: fontSize * factor, lineHeight: lineHeight * factor };
}

export const ThemeContext = createContext(createTheme('light', 1, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a stylesheet that is built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme)!;
  };
}
