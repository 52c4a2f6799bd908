import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { flushPromises } from '../../../../test/native/support/nativeEvents';
import { createBackgroundFetchScheduler } from './backgroundScheduler';

const { configure, finish } = NativeModules.RNBackgroundFetch;
const prepareTask = jest.fn(async () => {});
const scheduler = createBackgroundFetchScheduler(prepareTask);

beforeEach(() => {
  // React Native warns when a second test registers the headless task.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each([
  ['a wake-up', event => DeviceEventEmitter.emit('fetch', event)],
  ['a headless wake-up', event => AppRegistry.startHeadlessTask(1, 'BackgroundFetch', event)],
])('%s', (_name, emitWakeUp) => {
  test('is finished only after the task', async () => {
    let resolveTask;
    scheduler.registerTask(() => new Promise(resolve => (resolveTask = resolve)));

    emitWakeUp({ taskId: 'first', timeout: false });
    await flushPromises();
    expect(prepareTask).toHaveBeenCalledTimes(1);
    expect(finish).not.toHaveBeenCalled();

    resolveTask();
    await flushPromises();
    expect(finish.mock.calls).toEqual([['first']]);
  });

  test('is finished at its timeout without running the task again', async () => {
    const task = jest.fn();
    scheduler.registerTask(task);

    emitWakeUp({ taskId: 'second', timeout: true });
    await flushPromises();

    expect(finish.mock.calls).toEqual([['second']]);
    expect(task).not.toHaveBeenCalled();
  });
});

test('asks for wake-ups after termination and reboot, and tolerates a refusal', async () => {
  configure.mockRejectedValueOnce(new Error('1'));
  scheduler.registerTask(jest.fn());
  await flushPromises();

  expect(configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});
