import type { AppStateMonitor } from '../../../src/mobile/platform/adapters';
import { createEmitter } from '../../../src/mobile/platform/emitter';
import type { DeviceControlStore } from '../deviceControls';

export function createAppStateMonitor(controls: DeviceControlStore): AppStateMonitor {
  const changes = createEmitter<boolean>();
  const isActive = (): boolean => !document.hidden && !controls.getState().isInBackground;

  document.addEventListener('visibilitychange', () => changes.emit(isActive()));
  controls.subscribe((state, previous) => {
    // On a phone a permission changes in the system settings, after which the app becomes active.
    if (
      state.isInBackground !== previous.isInBackground ||
      state.locationPermission !== previous.locationPermission
    ) {
      changes.emit(isActive());
    }
  });
  return { isActive, subscribe: changes.subscribe };
}
