import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../hooks/useRuntime';
import type { FeedbackState } from '../stores/feedbackStore';
import { createThemedStyles, RADIUS, SHADOW, SPACING, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { DialogLayer } from './DialogLayer';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Icon } from './Icon';

/** Above a form's footer, and above the tab bar with the map's +Add button. */
const TOAST_BOTTOM_OFFSET = 168;

function Toast({ message, tone }: NonNullable<FeedbackState['toast']>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fill, label } = tone === 'error' ? colors.danger : colors.toast;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    // The keyboard would hide the failure.
    if (tone === 'error') Keyboard.dismiss();
  }, [message, tone]);
  return (
    <View style={[styles.toastContainer, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}>
      <View
        role={tone === 'error' ? 'alert' : 'status'}
        style={[styles.toast, { backgroundColor: fill }]}
      >
        <Icon glyph={tone === 'error' ? CircleAlert : CircleCheck} color={label} />
        <AppText variant="secondary" weight="medium" color={label} style={styles.toastText}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: NonNullable<FeedbackState['dialog']>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <DialogLayer label={title} onClose={() => resolve(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.dialogText}>
            <AppText role="heading" variant="header" maxScale={1.5}>
              {title}
            </AppText>
            <AppText tone="label">{message}</AppText>
          </ScrollView>
          <DoubleTapGuard key={title}>
            <ButtonRow>
              <Button
                isFlexible
                variant="outline"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => resolve(false)}
              />
              <Button
                isFlexible
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => resolve(true)}
              />
            </ButtonRow>
          </DoubleTapGuard>
        </View>
      </View>
    </DialogLayer>
  );
}

/**
 * Draws the toast and the confirmation dialog. The app root and each `ModalSheet` mount one,
 * because a native modal covers whatever the root draws.
 */
export function FeedbackHost(): ReactNode {
  const hostId = useId();
  const { feedback } = useRuntime().stores;
  const { toast, dialog, hostIds } = useStore(feedback);

  useEffect(() => {
    feedback.setState(state => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      feedback.setState(state => ({ hostIds: state.hostIds.filter(id => id !== hostId) }));
  }, [feedback, hostId]);

  if (hostIds[hostIds.length - 1] !== hostId) return null;
  return (
    <>
      {toast && <Toast {...toast} />}
      {dialog && <ConfirmationDialog {...dialog} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toastContainer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  toastText: { flexShrink: 1 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: SPACING.xl,
    padding: SPACING.xl,
    width: '100%',
    maxWidth: 420,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  dialogText: { gap: SPACING.sm },
}));
