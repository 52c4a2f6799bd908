import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADIUS, SHADOW, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The narrowest tile, with its gap, that holds the longest label at a text scale of 1. */
const MIN_TILE_WIDTH = 80;

export interface CountTile {
  label: string;
  value: string;
  /** The colour of the top edge. */
  color: string;
  isSelected?: boolean;
  onPress?(): void;
}

export function CountsStrip({ tiles }: { tiles: CountTile[] }): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { width } = useWindowDimensions();
  const fitsOneRow = tiles.length * MIN_TILE_WIDTH * textScale <= width - 2 * SPACING.lg;

  return (
    <View style={[styles.strip, !fitsOneRow && styles.wrappedStrip]}>
      {tiles.map(({ label, value, color, isSelected, onPress }) => {
        const style = [
          styles.tile,
          !fitsOneRow && styles.halfWidthTile,
          isSelected && styles.selectedTile,
          { borderTopColor: color },
        ];
        const content = (
          <>
            <AppText variant={value.length > 5 ? 'section' : 'title'} style={styles.text}>
              {value}
            </AppText>
            <AppText
              variant="caption"
              maxScale={1.75}
              tone={isSelected ? 'primary' : 'secondary'}
              style={styles.text}
            >
              {label}
            </AppText>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            onPress={onPress}
            style={style}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={style}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: SPACING.sm },
  wrappedStrip: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderTopWidth: 3,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  halfWidthTile: { flexBasis: '40%' },
  selectedTile: { backgroundColor: colors.primarySoft.fill },
  text: { textAlign: 'center' },
}));
