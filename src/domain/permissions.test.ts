import { expect, test } from 'vitest';
import { canDeleteEvent, getAllowedStatuses } from './permissions';

test.each([
  ['responder', 'open', ['in_response', 'closed']],
  ['responder', 'in_response', ['closed']],
  ['responder', 'closed', []],
  ['body_admin', 'closed', ['open']],
])('a %s may move an event from %s to %j', (role, status, expected) => {
  expect(getAllowedStatuses({ id: 'self', role }, status)).toEqual(expected);
});

test.each([
  ['responder', 'self', true],
  ['responder', 'colleague', false],
  ['body_admin', 'colleague', true],
])('a %s may delete an event by %s: %s', (role, authorId, expected) => {
  expect(canDeleteEvent({ id: 'self', role }, { authorId })).toBe(expected);
});
