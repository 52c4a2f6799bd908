import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/theme';

/** True when the window is narrower than `minWidth` multiplied by the text scale. */
export function useIsNarrowWindow(minWidth = 360): boolean {
  return useWindowDimensions().width < minWidth * useTheme().textScale;
}
