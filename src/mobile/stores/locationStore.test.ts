import { expect, it, vi } from 'vitest';
import { createFakeAppState } from '../../../test/fakes/deviceAdapters';
import { createVirtualClock, flushPromises } from '../../../test/fakes/virtualClock';
import type { LocationPermission, PositionError, PositionFix } from '../platform/geolocation';
import { createLocationStore } from './locationStore';

const FIX = { lat: -34.85, lng: -56.2, accuracyM: 8, timestamp: 0 };

async function startWatch(permission: LocationPermission = 'granted') {
  const watches: { onFix(fix: PositionFix): void; onError(error: PositionError): void }[] = [];
  const adapters = {
    appState: createFakeAppState(),
    clock: createVirtualClock(),
    geolocation: {
      requestPermission: vi.fn(async () => permission),
      checkPermission: vi.fn(async () => permission),
      watchPosition(onFix: (fix: PositionFix) => void, onError: (error: PositionError) => void) {
        const watch = { onFix, onError };
        watches.push(watch);
        return () => void watches.splice(watches.indexOf(watch), 1);
      },
      openSettings: vi.fn(async () => {}),
    },
  };
  const store = createLocationStore(adapters);
  const releaseWatch = store.getState().acquireWatch();
  await flushPromises();
  return { ...adapters, store, watches, releaseWatch };
}

it('keeps no watch while the screen is locked, and prompts only once', async () => {
  const { appState, geolocation, watches } = await startWatch();
  expect(watches).toHaveLength(1);
  appState.setActive(false);
  expect(watches).toHaveLength(0);
  appState.setActive(true);
  await flushPromises();
  expect(watches).toHaveLength(1);
  expect(geolocation.requestPermission).toHaveBeenCalledOnce();
});

it('starts no watch when the screen is locked during the permission check', async () => {
  const { appState, watches } = await startWatch();
  for (const isActive of [false, true, false]) appState.setActive(isActive);
  await flushPromises();
  expect(watches).toHaveLength(0);
});

it('shares one watch until its last holder releases it', async () => {
  const { store, watches, releaseWatch } = await startWatch();
  const releaseSecondWatch = store.getState().acquireWatch();
  releaseWatch();
  await flushPromises();
  expect(watches).toHaveLength(1);
  releaseSecondWatch();
  await flushPromises();
  expect(watches).toHaveLength(0);
});

it('recovers when location is switched on without leaving the app', async () => {
  const { clock, store, watches } = await startWatch();
  watches[0]!.onFix(FIX);
  watches[0]!.onError('disabled');
  expect(store.getState()).toMatchObject({ permission: 'disabled', fix: null });

  const onChange = vi.fn();
  store.subscribe(onChange);
  await clock.advanceBy(3000);
  watches[0]!.onError('disabled');
  await clock.advanceBy(3000);
  expect(onChange).not.toHaveBeenCalled();
  watches[0]!.onFix(FIX);
  expect(store.getState()).toMatchObject({ permission: 'granted', fix: FIX });
});

it('does not poll a denied permission in the background', async () => {
  const { appState, clock } = await startWatch('denied');
  appState.setActive(false);
  expect(clock.countTimers()).toBe(0);
});

it('reads an approximate permission again after the system settings', async () => {
  const { geolocation, store } = await startWatch('approximate');
  geolocation.checkPermission.mockResolvedValue('granted');
  await store.getState().openSettings();
  expect(geolocation.openSettings).toHaveBeenCalledWith('approximate');
  expect(store.getState().permission).toBe('granted');
});
