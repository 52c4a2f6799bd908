import type { Notifier } from '../../../src/mobile/platform/adapters';
import { type DeviceControlStore, subscribeToDeviceCommands } from '../deviceControls';

const MAX_LISTED_NOTIFICATIONS = 20;

/** Shows notifications as a list in the dev panel. */
export function createPanelNotifier(deviceName: string, controls: DeviceControlStore): Notifier {
  const hasPermission = async (): Promise<boolean> => controls.getState().hasNotificationPermission;
  return {
    hasPermission,
    requestPermission: hasPermission,
    // Stands for a user who grants the permission in the system settings.
    openSettings: async () => controls.setState({ hasNotificationPermission: true }),
    async showNotification(notification) {
      const others = controls.getState().notifications.filter(({ id }) => id !== notification.id);
      controls.setState({
        notifications: [notification, ...others].slice(0, MAX_LISTED_NOTIFICATIONS),
      });
    },
    cancelAllNotifications: async () => controls.setState({ notifications: [] }),
    onPress: listener =>
      subscribeToDeviceCommands(
        deviceName,
        command => command.type === 'notification_press' && listener(command.target),
      ),
  };
}
