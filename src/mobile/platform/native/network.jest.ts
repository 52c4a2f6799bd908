import { DeviceEventEmitter, NativeModules } from 'react-native';
import { emitAppState, flushPromises } from '../../../../test/native/support/nativeEvents';
import { createAppStateMonitor } from './appState';
import { createNetInfoMonitor } from './network';

const emitReport = report => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', report);

async function startMonitor() {
  const monitor = createNetInfoMonitor(createAppStateMonitor());
  await flushPromises();
  return monitor;
}

test('sends no reachability probe', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const monitor = await startMonitor();

  expect(monitor.getState()).toEqual({ isConnected: true, connectionType: 'wifi' });
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(NativeModules.Networking.handleRequest).not.toHaveBeenCalled();
});

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
])('report %j gives isConnected %s', async (report, expected) => {
  const monitor = await startMonitor();
  emitReport(report);

  expect(monitor.getState().isConnected).toBe(expected);
});

test('ignores a change of signal strength', async () => {
  const listener = jest.fn();
  (await startMonitor()).subscribe(listener);

  for (const strength of [80, 40])
    emitReport({ type: 'cellular', isConnected: true, details: { strength } });

  expect(listener.mock.calls).toEqual([[{ isConnected: true, connectionType: 'cellular' }]]);
});

test('reads the state again when the app returns to the foreground', async () => {
  const monitor = await startMonitor();
  emitReport({ type: 'none', isConnected: false });

  emitAppState('background');
  emitAppState('active');
  await flushPromises();

  expect(monitor.getState().isConnected).toBe(true);
});
