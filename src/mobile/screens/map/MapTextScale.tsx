import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { ThemeContext, useTheme } from '../../theme/theme';

/** A window needs this height for each unit of text scale, or the panels would cover the map. */
const HEIGHT_PER_TEXT_SCALE = 460;

/** Caps the text scale of the panels over the map in a short window. */
export function MapTextScale({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const maxScale = Math.max(1, useWindowDimensions().height / HEIGHT_PER_TEXT_SCALE);
  const cappedTheme = useMemo(
    () => (theme.textScale > maxScale ? { ...theme, textScale: maxScale } : theme),
    [maxScale, theme],
  );
  return <ThemeContext value={cappedTheme}>{children}</ThemeContext>;
}
