import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, SIZE, SPACING, useTheme } from '../../theme/theme';

/** In a narrower window, at a text scale of 1, a bar goes below its label. */
const MIN_INLINE_BAR_WINDOW_WIDTH = 360;
const LABEL_WIDTH = 126;
const DIGIT_WIDTH = 9;

export interface Figure {
  label: string;
  count: number;
  leading?: ReactNode;
  onPress(): void;
}

/** Pressable counts, each with a bar relative to the largest unless `hasBars` is false. */
export function FigureRows({
  figures,
  hasBars = true,
}: {
  figures: Figure[];
  hasBars?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const { formatNumber } = useFormatter();
  const { width } = useWindowDimensions();
  const isBarInline = hasBars && width >= MIN_INLINE_BAR_WINDOW_WIDTH * textScale;
  const maxCount = Math.max(1, ...figures.map(figure => figure.count));
  const countStyle = [
    styles.count,
    { minWidth: formatNumber(maxCount).length * DIGIT_WIDTH * textScale },
  ];

  return (
    <View style={styles.rows}>
      {figures.map(({ label, count, leading, onPress }) => {
        const bar = hasBars && count > 0 && (
          <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
        );
        return (
          <Touchable key={label} onPress={onPress} style={styles.row}>
            <View style={styles.line}>
              {leading ? <View aria-hidden>{leading}</View> : null}
              <AppText variant="secondary" style={isBarInline ? styles.label : styles.flexible}>
                {label}
              </AppText>
              {isBarInline && <View style={styles.flexible}>{bar}</View>}
              <AppText variant="secondary" weight="bold" style={countStyle}>
                {formatNumber(count)}
              </AppText>
              {!hasBars && <Icon glyph={ChevronRight} color={colors.text.secondary} />}
            </View>
            {!isBarInline && bar}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  // The rows' touch targets already leave space above and below their text.
  rows: { marginVertical: -SPACING.sm },
  row: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { width: LABEL_WIDTH * textScale },
  flexible: { flex: 1 },
  count: { textAlign: 'right' },
  bar: { minWidth: 4, height: 12, borderRadius: 4, backgroundColor: colors.primary.fill },
}));
