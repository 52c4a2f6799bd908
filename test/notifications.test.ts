import { foldChanges } from '@reliefmark/domain';
import { expect, test } from 'vitest';
import { createFormatter } from '../src/mobile/services/formatter';
import { createI18n } from '../src/mobile/services/localization';
import { buildEventNotification } from '../src/mobile/services/notifications/eventNotifications';
import { buildAction, buildCreate, buildDelete, buildUpdate } from './support/changeBuilders';

const { t } = createI18n('en-GB');

/** `pulled` are a colleague's changes, and `held` the ones that the device already had. */
function buildNotification(held, pulled, preferences = {}) {
  const changes = pulled.map(change => ({ ...change, authorId: 'colleague' }));
  return buildEventNotification(foldChanges([...held, ...changes]).event, changes, {
    userId: 'user',
    preferences: {
      notifyNewEvents: true,
      notifySevereOnly: false,
      notifyOwnEventActivity: true,
      ...preferences,
    },
    formatter: createFormatter('en-GB', t, Date.now),
    t,
    getMemberName: () => 'Rescue 4',
  });
}

test.each([
  [3, {}, true],
  [3, { notifySevereOnly: true }, false],
  [4, { notifySevereOnly: true }, true],
  [5, { notifyNewEvents: false }, false],
])(
  "a colleague's new event of severity %i with %j notifies: %s",
  (severity, preferences, expected) => {
    expect(buildNotification([], [buildCreate({ severity })], preferences) !== null).toBe(expected);
  },
);

test('an event that was created and deleted since the last pull does not notify', () => {
  const create = buildCreate();
  expect(buildNotification([], [create, buildDelete(create.id)])).toBeNull();
});

test.each([
  [id => buildAction(id, 'Road closed'), 'Rescue 4: Road closed', 'EventDetail'],
  [
    id => buildUpdate(id, { status: 'closed' }),
    'Rescue 4 changed the status to Closed.',
    'EventDetail',
  ],
  [id => buildUpdate(id, { severity: 5 }), 'Rescue 4 edited your event.', 'EventDetail'],
  [buildDelete, 'Rescue 4 deleted your event.', 'Events'],
])(
  "activity notifies only the event's author, unless switched off (%#)",
  (buildChange, body, screen) => {
    const create = buildCreate();
    const pulled = [buildChange(create.id)];
    const ownEvent = [{ ...create, authorId: 'user' }];
    expect(buildNotification(ownEvent, pulled)).toMatchObject({ body, target: { screen } });
    expect(buildNotification(ownEvent, pulled, { notifyOwnEventActivity: false })).toBeNull();
    expect(buildNotification([{ ...create, authorId: 'other' }], pulled)).toBeNull();
  },
);
