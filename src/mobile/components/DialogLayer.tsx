import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

interface DialogLayerProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  onClose(): void;
}

/** A transparent native modal that also covers the system bars. */
export function TransparentModal({ label, onClose, children }: DialogLayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function Overlay({ label, onClose, children }: DialogLayerProps): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/**
 * Covers the window; mount it last in the app root or in a modal. On iOS it is a plain view, because
 * UIKit can drop the second of two modal transitions in one frame, such as a dialog and its sheet
 * closing together. The modal that stays presented is invisible and blocks all touches.
 */
export const DialogLayer = Platform.OS === 'ios' ? Overlay : TransparentModal;
