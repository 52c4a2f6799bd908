import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../adapters';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export function createHaptics(): Haptics {
  return {
    // The fallback for a device without a haptic engine is a long vibration: too much for a tap.
    triggerFeedback: kind =>
      HapticFeedback.trigger(FEEDBACK_TYPES[kind], { enableVibrateFallback: kind !== 'selection' }),
  };
}
