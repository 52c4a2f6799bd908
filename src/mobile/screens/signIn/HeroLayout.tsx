import MapPinPlusInside from 'lucide-react-native/icons/map-pin-plus-inside';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MAX_BAR_TEXT_SCALE } from '../../components/ScreenHeader';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme/theme';

/** With less height, as with the keyboard open, the header shrinks to keep the form in view. */
const MIN_FULL_HEADER_HEIGHT = 700;
const MAX_COLUMN_WIDTH = 480;
const CARD_OVERLAP = SPACING.xxxl;

interface HeroLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Sits at the bottom of the screen, or after the cards when they are taller than it. */
  footer?: ReactNode;
}

/** The navy header with the logo tile, and a column of cards that overlaps it. */
export function HeroLayout({ title, subtitle, footer, children }: HeroLayoutProps): ReactNode {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const insets = useSafeAreaInsets();
  const [visibleHeight, setVisibleHeight] = useState(useWindowDimensions().height - insets.top);
  const isCompact = visibleHeight < MIN_FULL_HEADER_HEIGHT * Math.sqrt(textScale);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ height: insets.top, backgroundColor: colors.hero.fill }} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        // A screen that is covered by another reports a height of 0.
        onLayout={({ nativeEvent: { layout } }) => layout.height && setVisibleHeight(layout.height)}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
      >
        <View style={[styles.header, isCompact && styles.compactHeader]}>
          <View style={[styles.logo, isCompact && styles.compactLogo]}>
            <Icon glyph={MapPinPlusInside} color={colors.logo.label} size={isCompact ? 30 : 52} />
          </View>
          <View style={isCompact ? styles.compactTitles : styles.titles}>
            <AppText
              role="heading"
              variant={isCompact ? 'title' : 'hero'}
              color={colors.hero.label}
              maxScale={MAX_BAR_TEXT_SCALE}
              style={!isCompact && styles.centeredText}
            >
              {title}
            </AppText>
            <AppText
              variant={isCompact ? 'caption' : 'body'}
              color={colors.hero.subtitle}
              maxScale={MAX_BAR_TEXT_SCALE}
              numberOfLines={3}
              style={!isCompact && styles.centeredText}
            >
              {subtitle}
            </AppText>
          </View>
        </View>
        <View style={styles.column}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
  header: {
    minHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: SPACING.xxxl,
    paddingBottom: CARD_OVERLAP + SPACING.lg,
    backgroundColor: colors.hero.fill,
  },
  compactHeader: { minHeight: 0, flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.lg },
  logo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.logo.fill,
  },
  compactLogo: { width: 48, height: 48, borderRadius: RADIUS.card },
  titles: { alignSelf: 'stretch', gap: SPACING.sm },
  compactTitles: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: SPACING.lg,
  },
  footer: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxl },
}));
