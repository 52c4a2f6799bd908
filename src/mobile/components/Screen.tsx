import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SIZE, SPACING } from '../theme/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Stays at the bottom edge, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a virtualised list or a map: no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of an inner screen: the header, a column of cards, and an optional footer. */
export function Screen({
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.scrollContent,
            { paddingBottom: SPACING.lg + contentInset },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fixedContent, { paddingBottom: contentInset }]}>
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  fixedContent: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
