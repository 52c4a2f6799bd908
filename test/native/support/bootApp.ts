import { configure } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import '@rnmapbox/maps/setup-jest';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const BUILT_INS_MISSING_FROM_HERMES: [object, string[]][] = [
  [globalThis, ['crypto', 'structuredClone', 'TextDecoder']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
];

// Timers advance only while a test waits for an element, so the timeout counts virtual time.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });
configure({ asyncUtilTimeout: 15_000 });

/** Evaluates index.js with Hermes's built-ins and returns the component that it registers. */
export function bootApp() {
  for (const [owner, names] of BUILT_INS_MISSING_FROM_HERMES) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../src/mobile/index');
  expect(registerComponent).toHaveBeenCalledWith('Reliefmark', expect.any(Function));
  return registerComponent.mock.lastCall[1]();
}
