import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '../theme/theme';
import { AppText } from './AppText';
import { TransparentModal } from './DialogLayer';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FeedbackHost } from './FeedbackHost';
import { IconButton } from './IconButton';

export interface ModalSheetProps {
  title: string;
  onClose(): void;
  /** Stays at the bottom edge while the content scrolls. */
  footer?: ReactNode;
}

/** A modal panel at the bottom edge, within reach of the thumb. It is open while it is mounted. */
export function ModalSheet({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<ModalSheetProps>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <TransparentModal label={title} onClose={onClose}>
      <DoubleTapGuard style={StyleSheet.absoluteFill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: insets.top + SPACING.xxl }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.lg }]}>
            <View style={styles.header}>
              <AppText role="heading" variant="header" maxScale={1.5} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </DoubleTapGuard>
      <FeedbackHost />
    </TransparentModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
