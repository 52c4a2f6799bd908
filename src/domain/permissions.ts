import type { User } from './account';
import type { EventRecord, EventStatus } from './event';

export type Actor = Pick<User, 'id' | 'role'>;

export function isBodyAdmin(actor: Actor): boolean {
  return actor.role === 'body_admin';
}

export function isActiveAdmin(user: Actor & Pick<User, 'active'>): boolean {
  return user.active && isBodyAdmin(user);
}

export function canDeleteEvent(actor: Actor, event: Pick<EventRecord, 'authorId'>): boolean {
  return isBodyAdmin(actor) || actor.id === event.authorId;
}

/** Setting `open` is a reopen, which only a body admin may do. */
export function canSetStatus(actor: Actor, status: EventStatus): boolean {
  return status !== 'open' || isBodyAdmin(actor);
}

const STATUS_TRANSITIONS: Record<EventStatus, readonly EventStatus[]> = {
  open: ['in_response', 'closed'],
  in_response: ['closed'],
  closed: ['open'],
};

/** The statuses that `actor` may set by hand on an event whose status is `status`. */
export function getAllowedStatuses(actor: Actor, status: EventStatus): EventStatus[] {
  return STATUS_TRANSITIONS[status].filter(nextStatus => canSetStatus(actor, nextStatus));
}
