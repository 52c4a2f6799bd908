import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../platform/adapters';
import type { LocationPermission, PositionFix } from '../platform/geolocation';
import type { Unsubscribe } from '../platform/system';

export interface LocationState {
  permission: LocationPermission | 'unknown';
  /** The latest fix, however old; null without permission. */
  fix: PositionFix | null;
  /** The position is watched while at least one caller holds it and the app is active. */
  acquireWatch(): Unsubscribe;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore({
  appState,
  geolocation,
}: Pick<PlatformAdapters, 'appState' | 'geolocation'>): LocationStore {
  let holderCount = 0;
  let stopWatch: Unsubscribe | null = null;
  let permissionRequest: Promise<LocationPermission> | null = null;

  const store = createStore<LocationState>(() => ({
    permission: 'unknown',
    fix: null,
    acquireWatch() {
      holderCount += 1;
      void updateWatch();
      return () => {
        holderCount -= 1;
        // Deferred, so that navigating between two screens that hold the watch does not restart it.
        void Promise.resolve().then(updateWatch);
      };
    },
  }));

  const isWatchNeeded = (): boolean => holderCount > 0 && appState.isActive();

  function endWatch(): void {
    stopWatch?.();
    stopWatch = null;
  }

  function handleUnavailable(permission: 'denied' | 'disabled'): void {
    endWatch();
    store.setState({ permission, fix: null });
  }

  async function updateWatch(): Promise<void> {
    if (!isWatchNeeded()) return endWatch();
    if (stopWatch) return;
    const permission = await (permissionRequest
      ? permissionRequest.then(() => geolocation.checkPermission())
      : (permissionRequest = geolocation.requestPermission()));
    if (permission === 'denied' || permission === 'disabled') return handleUnavailable(permission);
    store.setState({ permission });
    if (!isWatchNeeded()) return;
    stopWatch ??= geolocation.watchPosition(
      fix => store.setState({ fix }),
      error => error !== 'unavailable' && handleUnavailable(error),
    );
  }

  appState.subscribe(() => void updateWatch());
  return store;
}
