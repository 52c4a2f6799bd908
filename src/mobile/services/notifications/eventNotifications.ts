import {
  type EventRecord,
  isEventCreate,
  type LoggedChange,
  MIN_SEVERE_LEVEL,
} from '@reliefmark/domain';
import type { TFunction } from 'i18next';
import type { LocalNotification } from '../../platform/adapters';
import type { Formatter } from '../formatter';
import type { Preferences } from '../preferences';

export interface NotificationContext {
  userId: string;
  preferences: Preferences;
  formatter: Formatter;
  t: TFunction;
  getMemberName(userId: string): string;
}

export function getEventChannel(t: TFunction): LocalNotification['channel'] {
  return { id: 'events', name: t('notifications.channel.events') };
}

function describeActivity(change: LoggedChange, { t, getMemberName }: NotificationContext): string {
  const name = getMemberName(change.authorId);
  if (change.entity === 'action') return `${name}: ${change.payload.text}`;
  if (change.op === 'delete') return t('notifications.deleted', { name });
  if (change.op === 'update' && change.payload.status) {
    return t('notifications.statusChanged', {
      name,
      status: t([`event.status.${change.payload.status}`, 'common.unknown']),
    });
  }
  return t('notifications.edited', { name });
}

/** The notification for colleagues' newly pulled `changes` to `event`, or null when none is due. */
export function buildEventNotification(
  event: EventRecord,
  changes: readonly LoggedChange[],
  context: NotificationContext,
): LocalNotification | null {
  const { userId, preferences, formatter, t, getMemberName } = context;
  const isOwnActivity = event.authorId === userId && preferences.notifyOwnEventActivity;
  const isNewEvent =
    changes.some(isEventCreate) &&
    !event.deleted &&
    preferences.notifyNewEvents &&
    (!preferences.notifySevereOnly || event.severity >= MIN_SEVERE_LEVEL);
  if (!isOwnActivity && !isNewEvent) return null;

  const type = formatter.formatEventType(event);
  const location = event.address ?? formatter.formatCoordinates(event);
  return {
    id: `event-${event.id}`,
    title: isNewEvent
      ? t('notifications.newEvent', { type, severity: t(`event.severity.${event.severity}`) })
      : `${type} · ${location}`,
    body: isNewEvent
      ? `${location} · ${getMemberName(event.authorId)}`
      : describeActivity(changes[changes.length - 1]!, context),
    channel: getEventChannel(t),
    target: event.deleted ? { screen: 'Events' } : { screen: 'EventDetail', eventId: event.id },
  };
}
