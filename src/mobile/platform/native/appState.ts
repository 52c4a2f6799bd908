import { AppState } from 'react-native';
import type { AppStateMonitor } from '../adapters';

export function createAppStateMonitor(): AppStateMonitor {
  // iOS reports `inactive` under a system prompt or a passkey sheet, with the app still on screen.
  const isActive = (): boolean => AppState.currentState !== 'background';
  return {
    isActive,
    subscribe(listener) {
      let wasActive = isActive();
      const subscription = AppState.addEventListener('change', () => {
        if (isActive() === wasActive) return;
        wasActive = isActive();
        listener(wasActive);
      });
      return () => subscription.remove();
    },
  };
}
