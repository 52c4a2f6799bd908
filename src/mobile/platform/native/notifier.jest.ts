import { EventType } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { flushPromises, IS_ANDROID } from '../../../../test/native/support/nativeEvents';
import { createNotifeeNotifier } from './notifier';

const EVENT_NAME = 'app.notifee.notification-event';
const TARGET = { screen: 'EventDetail', eventId: 'event-1' };
const nativeModule = NativeModules.NotifeeApiModule;
const listener = jest.fn();

/** Returns the notifier and the notification as the native module received it. */
async function showNotification(body = 'Main Street 12') {
  const notifier = createNotifeeNotifier();
  await notifier.showNotification({
    id: 'event-1',
    title: 'Flood',
    body,
    channel: { id: 'events', name: 'Events' },
    target: TARGET,
  });
  return { notifier, notification: nativeModule.displayNotification.mock.lastCall[0] };
}

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('authorization status %d gives permission %s', async (authorizationStatus, expected) => {
  nativeModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });
  nativeModule.requestPermission.mockResolvedValueOnce({ authorizationStatus });
  const notifier = createNotifeeNotifier();

  expect(await notifier.hasPermission()).toBe(expected);
  expect(await notifier.requestPermission()).toBe(expected);
});

test("shows a user's markup as text", async () => {
  const { notification } = await showNotification('<b>A & B');

  expect(notification.body).toBe(IS_ANDROID ? '&#60;b&#62;A &#38; B' : '<b>A & B');
});

test('delivers a press, and no other event', async () => {
  const { notifier, notification } = await showNotification();
  notifier.onPress(listener);

  DeviceEventEmitter.emit(EVENT_NAME, { type: EventType.DELIVERED, detail: { notification } });
  expect(listener).not.toHaveBeenCalled();
  DeviceEventEmitter.emit(EVENT_NAME, { type: EventType.PRESS, detail: { notification } });
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('delivers the press that launched the app once, to the first listener', async () => {
  const { notifier, notification } = await showNotification();
  const event = { type: EventType.PRESS, detail: { notification } };
  if (IS_ANDROID) {
    AppRegistry.startHeadlessTask(1, EVENT_NAME, event);
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });
  } else {
    DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  }

  notifier.onPress(listener)();
  notifier.onPress(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

if (IS_ANDROID) {
  test('creates the channel, and opens the app on a press', async () => {
    const { notification } = await showNotification();

    expect(nativeModule.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'events',
      name: 'Events',
    });
    expect(notification.android).toMatchObject({
      channelId: 'events',
      smallIcon: 'ic_notification',
      pressAction: { launchActivity: 'default' },
    });
  });
}
