import type { LocalNotification } from '../../platform/adapters';
import type { Clock } from '../../platform/system';

const WINDOW_MS = 60_000;
const MAX_NOTIFICATIONS_PER_WINDOW = 3;

export interface NotificationThrottle {
  submitNotifications(notifications: readonly LocalNotification[]): Promise<void>;
  stop(): void;
}

interface ThrottleDependencies {
  clock: Pick<Clock, 'startTimer'>;
  /** Must not reject. */
  showNotification(notification: LocalNotification): Promise<void>;
  buildSummary(eventCount: number): LocalNotification;
}

/**
 * Shows at most four notifications in a minute. A batch that goes past the third is shown as one
 * summary, and what arrives after that waits for the next minute.
 */
export function createNotificationThrottle({
  clock,
  showNotification,
  buildSummary,
}: ThrottleDependencies): NotificationThrottle {
  const waitingById = new Map<string, LocalNotification>();
  let shownCount = 0;
  let cancelWindow: (() => void) | null = null;

  function endWindow(): void {
    cancelWindow = null;
    shownCount = 0;
    void submitNotifications([]);
  }

  async function submitNotifications(notifications: readonly LocalNotification[]): Promise<void> {
    for (const notification of notifications) waitingById.set(notification.id, notification);
    if (waitingById.size === 0 || shownCount > MAX_NOTIFICATIONS_PER_WINDOW) return;

    const batch = [...waitingById.values()];
    waitingById.clear();
    shownCount += batch.length;
    cancelWindow ??= clock.startTimer(endWindow, WINDOW_MS);
    const needsSummary = batch.length > 1 && shownCount > MAX_NOTIFICATIONS_PER_WINDOW;
    await Promise.all((needsSummary ? [buildSummary(batch.length)] : batch).map(showNotification));
  }

  return { submitNotifications, stop: () => cancelWindow?.() };
}
