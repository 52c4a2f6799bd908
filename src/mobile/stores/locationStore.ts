import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../platform/adapters';
import type { LocationPermission, PositionFix } from '../platform/geolocation';
import type { Unsubscribe } from '../platform/system';

/** Location can be switched on from the system's quick settings, which the app is not told of. */
const RETRY_INTERVAL_MS = 3000;

export interface LocationState {
  permission: LocationPermission | 'unknown';
  /** The latest fix, however old; null without permission. */
  fix: PositionFix | null;
  /** The position is watched while at least one caller holds it and the app is active. */
  acquireWatch(): Unsubscribe;
  /** Opens the system page on which the user can allow precise location. */
  openSettings(): Promise<void>;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore({
  appState,
  clock,
  geolocation,
}: Pick<PlatformAdapters, 'appState' | 'clock' | 'geolocation'>): LocationStore {
  let holderCount = 0;
  let stopWatch: Unsubscribe | null = null;
  let cancelTimer: (() => void) | undefined;
  let permissionRequest: Promise<LocationPermission> | null = null;

  const store = createStore<LocationState>((_set, get) => ({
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
    async openSettings() {
      const { permission } = get();
      if (permission === 'unknown') return;
      await geolocation.openSettings(permission);
      endWatch();
      await updateWatch();
    },
  }));

  const isWatchNeeded = (): boolean => holderCount > 0 && appState.isActive();

  function restartTimer(callback: () => void): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, RETRY_INTERVAL_MS);
  }

  function endWatch(): void {
    cancelTimer?.();
    stopWatch?.();
    stopWatch = null;
  }

  function handleUnavailable(permission: 'denied' | 'disabled'): void {
    endWatch();
    if (store.getState().permission !== permission) store.setState({ permission, fix: null });
    if (isWatchNeeded()) restartTimer(() => void updateWatch());
  }

  async function updateWatch(): Promise<void> {
    if (!isWatchNeeded()) return endWatch();
    if (stopWatch) return;
    const permission = await (permissionRequest
      ? permissionRequest.then(() => geolocation.checkPermission())
      : (permissionRequest = geolocation.requestPermission()));
    if (permission === 'denied' || permission === 'disabled') return handleUnavailable(permission);
    // On Android only a failing watch reveals that location is still off, so `disabled` stays until
    // the new watch has delivered a fix or run for a while.
    if (store.getState().permission === 'disabled')
      restartTimer(() => store.setState({ permission }));
    else store.setState({ permission });
    if (!isWatchNeeded()) return;
    stopWatch ??= geolocation.watchPosition(
      fix => store.setState({ fix, permission }),
      error => error !== 'unavailable' && handleUnavailable(error),
    );
  }

  appState.subscribe(() => void updateWatch());
  return store;
}
