import { emitAppState } from '../../../../test/native/support/nativeEvents';
import { createAppStateMonitor } from './appState';

test('reports the background, but not a system prompt over the app', () => {
  const monitor = createAppStateMonitor();
  const listener = jest.fn();
  const unsubscribe = monitor.subscribe(listener);

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'])
    emitAppState(state);
  unsubscribe();
  emitAppState('background');

  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(monitor.isActive()).toBe(false);
});
