import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationTarget, Notifier } from '../adapters';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Notifee renders the title and the body as HTML on Android. */
function encodeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/[&<>]/g, match => `&#${match.charCodeAt(0)};`).replace(/\n/g, '<br>');
}

/** Must be created while the bundle loads, because a press can start the app without a screen. */
export function createNotifeeNotifier(): Notifier {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let undeliveredTarget: NotificationTarget | null = null;
  let lastPressedPayload: unknown;

  function deliverTarget(): void {
    const target = undeliveredTarget;
    if (!target || listeners.size === 0) return;
    undeliveredTarget = null;
    listeners.forEach(listener => listener(target));
  }

  function handlePress(notification: Notification | undefined): void {
    const payload = notification?.data?.payload;
    // Android reports the press that launches the app as an event and as the initial notification.
    if (typeof payload !== 'string' || payload === lastPressedPayload) return;
    lastPressedPayload = payload;
    undeliveredTarget = JSON.parse(payload).target;
    deliverTarget();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async showNotification({ id, title, body, channel, target }) {
      // Creating an existing channel only updates its name, which follows the app's language.
      await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: encodeText(title),
        body: encodeText(body),
        data: { payload: JSON.stringify({ target, shownAt: Date.now() }) },
        android: {
          channelId: channel.id,
          smallIcon: 'ic_notification',
          showTimestamp: true,
          pressAction: { id: 'default' },
          // Android 7 has no channels and reads these two from the notification.
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
        ios: { sound: 'default' },
      });
    },
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      listeners.add(listener);
      deliverTarget();
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
      }
      return () => void listeners.delete(listener);
    },
  };
}
