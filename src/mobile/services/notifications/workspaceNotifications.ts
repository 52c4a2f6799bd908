import { groupChangesByEvent, isGeocodeUpdate, type LoggedChange } from '@reliefmark/domain';
import type { i18n as I18n } from 'i18next';
import { findChanges } from '../../database/changes';
import { foldStoredChanges } from '../../database/events';
import type { LocalNotification, PlatformAdapters } from '../../platform/adapters';
import { createFormatter } from '../formatter';
import type { PreferenceService } from '../preferences';
import type { PulledPage, SyncStatus } from '../sync/syncContext';
import type { Workspace } from '../workspace';
import {
  buildEventNotification,
  getEventChannel,
  type NotificationContext,
} from './eventNotifications';
import { createNotificationThrottle } from './notificationThrottle';

export interface WorkspaceNotifications {
  /** Resolves when the changes pulled so far have been examined; a background task awaits it. */
  waitUntilIdle(): Promise<void>;
  /** Also removes the notifications on display, which belong to this user. */
  stop(): void;
}

interface NotificationDependencies {
  adapters: Pick<PlatformAdapters, 'clock' | 'notifier'>;
  i18n: I18n;
  preferences: PreferenceService;
}

/** Raises local notifications from pulled changes and from failed outbox items. */
export function startWorkspaceNotifications(
  { database, membership, serverClock, sync, userId }: Workspace,
  { adapters: { clock, notifier }, i18n, preferences }: NotificationDependencies,
): WorkspaceNotifications {
  const { t } = i18n;
  let unexaminedChanges: LoggedChange[] = [];
  let activeWork = Promise.resolve();
  let isStopped = false;

  // A notification repeats what the app already shows, so its failure is not reported.
  async function showNotification(notification: LocalNotification): Promise<void> {
    const hasPermission = await notifier.hasPermission().catch(() => false);
    if (hasPermission && !isStopped) await notifier.showNotification(notification).catch(() => {});
  }

  const throttle = createNotificationThrottle({
    clock,
    showNotification,
    buildSummary: count => ({
      id: 'event-summary',
      title: t('notifications.summary.title', { count }),
      body: t('notifications.summary.body'),
      channel: getEventChannel(t),
      target: { screen: 'Events' },
    }),
  });

  async function notifyChanges(changes: LoggedChange[]): Promise<void> {
    const changesByEvent = groupChangesByEvent(changes);
    const rows = await database.read(executor =>
      findChanges(executor, 'event_id', [...changesByEvent.keys()]),
    );
    const nameById = new Map(
      membership.getState().members.map(member => [member.id, member.displayName]),
    );
    const context: NotificationContext = {
      userId,
      preferences: preferences.values.getState(),
      formatter: createFormatter(i18n.language, t, serverClock.getTime),
      t,
      getMemberName: memberId => nameById.get(memberId) ?? t('common.colleague'),
    };
    await throttle.submitNotifications(
      foldStoredChanges(rows).flatMap(
        ({ event }) => buildEventNotification(event, changesByEvent.get(event.id)!, context) ?? [],
      ),
    );
  }

  function handlePulledPage({ newChanges, isFirstDownload, hasMore }: PulledPage): void {
    if (isFirstDownload) return;
    unexaminedChanges.push(
      ...newChanges.filter(change => change.authorId !== userId && !isGeocodeUpdate(change)),
    );
    if (hasMore || unexaminedChanges.length === 0) return;
    const changes = unexaminedChanges;
    unexaminedChanges = [];
    activeWork = activeWork.then(() => notifyChanges(changes)).catch(() => {});
  }

  function handleStatus({ failedCount }: SyncStatus, previous: SyncStatus): void {
    if (
      failedCount === 0 ||
      previous.failedCount > 0 ||
      !preferences.values.getState().notifySyncFailures
    )
      return;
    const notification: LocalNotification = {
      id: 'sync-failure',
      title: t('notifications.syncFailure.title'),
      body: t('notifications.syncFailure.body'),
      channel: { id: 'sync', name: t('notifications.channel.sync') },
      target: { screen: 'SyncQueue' },
    };
    activeWork = activeWork.then(() => showNotification(notification));
  }

  const subscriptions = [sync.onPulledPage(handlePulledPage), sync.status.subscribe(handleStatus)];
  return {
    waitUntilIdle: () => activeWork,
    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      throttle.stop();
      notifier.cancelAllNotifications().catch(() => {});
    },
  };
}
