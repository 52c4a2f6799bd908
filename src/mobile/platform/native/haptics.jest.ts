import { NativeModules } from 'react-native';
import { createHaptics } from './haptics';

test.each([
  ['success', 'notificationSuccess', true],
  ['error', 'notificationError', true],
  ['selection', 'selection', false],
])('%s triggers %s', (kind, type, enableVibrateFallback) => {
  createHaptics().triggerFeedback(kind);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(type, {
    enableVibrateFallback,
    ignoreAndroidSystemSettings: false,
  });
});
