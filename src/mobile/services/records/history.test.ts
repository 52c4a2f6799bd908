import { describe, expect, it } from 'vitest';
import { buildAction, buildCreate, buildUpdate } from '../../../../test/support/changeBuilders';
import { createStoredChange } from '../../database/changes';
import { createFormatter } from '../formatter';
import { createI18n } from '../localization';
import { buildHistory } from './history';
import { describeEdit } from './recordText';

const getTimestamp = minute => new Date(Date.UTC(2027, 2, 1, 10, minute)).toISOString();
const CREATE = buildCreate({ lat: 0, lng: 30, address: null }, getTimestamp(0));
const { t } = createI18n('en-GB');
const TEXT_CONTEXT = { t, formatter: createFormatter('en-GB', t, Date.now) };

function buildRow(
  change,
  { authorId = 'first', serverUpdatedAt = change.updatedAt, state = 'confirmed' } = {},
) {
  return createStoredChange({ ...change, authorId, serverUpdatedAt }, state);
}
const buildUpdateRow = (minute, payload, options?) =>
  buildRow(buildUpdate(CREATE.id, payload, getTimestamp(minute)), options);
const buildActionRow = (minute, text, options?) =>
  buildRow(buildAction(CREATE.id, text, getTimestamp(minute)), options);
const listEntries = (...rows) => buildHistory([...rows, buildRow(CREATE)]).slice(0, -1);
const describeEntries = entries =>
  entries.flatMap(entry => entry.text ?? entry.edits.map(edit => describeEdit(edit, TEXT_CONTEXT)));

describe('buildHistory', () => {
  it.each([
    [{ homelessCount: 1200 }, 'Homeless people changed from 4 to 1,200'],
    [{ homelessCount: 0 }, 'Homeless people changed from 4 to 0'],
    [{ severity: 3 }, 'Severity set to 3 · Serious'],
    [{ type: 'other', typeOther: 'Gas leak' }, 'Event type changed from Flood to Gas leak'],
    [{ accessCondition: '4x4_only' }, 'Access conditions changed from On foot only to 4x4 only'],
    [{ occupancyType: 'mixed' }, 'Occupancy type changed from Residential to Mixed'],
    [
      { address: 'Bridge {{to}} $t(common.save)' },
      'Precise address set to “Bridge {{to}} $t(common.save)”',
    ],
    [
      { lat: 0.001, lng: 30, locationSource: 'manual' },
      'Pin moved 111 m, from 0.00000, 30.00000 to 0.00100, 30.00000',
    ],
  ])('describes the update %j', (payload, expected) => {
    expect(describeEntries(listEntries(buildUpdateRow(1, payload)))).toEqual([expected]);
  });

  it('keeps replaced and removed text readable', () => {
    const geocodedAddress = { text: 'Prado', precision: 'locality', lat: 0, lng: 30 };
    const entries = listEntries(
      buildUpdateRow(1, { geocodedAddress }),
      buildUpdateRow(2, { address: 'Bridge 2', notes: 'Roof unsafe' }),
      buildUpdateRow(3, { notes: null }),
    );
    expect(entries.map(entry => entry.kind)).toEqual(['edit', 'edit', 'geocode']);
    expect(describeEntries(entries)).toEqual([
      'Notes removed: “Roof unsafe”',
      'Precise address changed from “Prado” to “Bridge 2”',
      'Notes set to “Roof unsafe”',
      'Prado',
    ]);
  });

  it.each([
    ['Roof unsafe. ', 'Roof unsafe.\nNeeds insulin. ', 'Added to the notes: “Needs insulin.”'],
    ['Roof unsafe', 'Roof unsafe, dog inside', 'Added to the notes: “dog inside”'],
    ['Water at 1', 'Water at 1.5', 'Notes changed from “Water at 1” to “Water at 1.5”'],
    ['Roof unsafe now', 'Roof unsafe', 'Notes changed from “Roof unsafe now” to “Roof unsafe”'],
    [
      'Enter by the yard. The water is 1 m high in all four houses.',
      'Enter by the yard. The water is 2 m high in all four houses.',
      'Notes changed from “…yard. The water is 1 m high in all…” to “…yard. The water is 2 m high in all…”',
    ],
  ])('quotes only what differs between the notes %j and %j', (before, after, expected) => {
    const entries = listEntries(
      buildUpdateRow(1, { notes: before }),
      buildUpdateRow(2, { notes: after }),
    );
    expect(describeEntries(entries)[0]).toBe(expected);
  });

  it('keeps a rejected action in the timeline, marked as failed', () => {
    const rejected = buildActionRow(2, 'Rejected', { state: 'rejected', serverUpdatedAt: null });
    expect(
      listEntries(buildActionRow(1, 'Earlier'), buildActionRow(3, 'Later'), rejected),
    ).toMatchObject([
      { text: 'Later' },
      { text: 'Rejected', syncState: 'failed' },
      { text: 'Earlier' },
    ]);
  });

  it('marks a value that lost a conflict, but not one that was knowingly corrected', () => {
    const entries = listEntries(
      buildUpdateRow(1, { homelessCount: 9 }, { serverUpdatedAt: getTimestamp(30) }),
      buildUpdateRow(2, { homelessCount: 14 }, { authorId: 'second' }),
      buildUpdateRow(40, { homelessCount: 20 }),
    );
    expect(
      entries.map(({ edits: [edit] }) => [edit.after.homelessCount, edit.replacedByAuthorId]),
    ).toEqual([
      [20, undefined],
      [14, undefined],
      [9, 'second'],
    ]);
  });

  it('marks an action and a status that come after closing', () => {
    const entries = listEntries(
      buildActionRow(1, 'Before'),
      buildUpdateRow(2, { status: 'closed' }),
      buildUpdateRow(3, { status: 'in_response' }),
      buildActionRow(4, 'After', { state: 'pending', serverUpdatedAt: null }),
      buildUpdateRow(5, { status: 'open' }, { state: 'rejected', serverUpdatedAt: null }),
    );
    expect(describeEntries(entries)).toEqual([
      'After',
      'Status set to In response',
      'Status changed from In response to Closed',
      'Before',
    ]);
    expect(entries).toMatchObject([
      { isAfterClosing: true, syncState: 'pending' },
      { edits: [{ isIgnored: true }] },
      {},
      { isAfterClosing: false },
    ]);
  });

  it('orders a backdated action by the time it occurred', () => {
    const backdated = buildActionRow(30, 'Backdated');
    backdated.change.payload.occurredAt = getTimestamp(5);
    expect(listEntries(backdated, buildActionRow(10, 'Live'))).toMatchObject([
      { text: 'Live' },
      { text: 'Backdated', time: getTimestamp(5), loggedAt: getTimestamp(30) },
    ]);
  });

  it('shows no future time from a wrong clock', () => {
    const [entry] = listEntries(
      buildUpdateRow(5_000_000, { severity: 2 }, { serverUpdatedAt: getTimestamp(3) }),
    );
    expect(entry.time).toBe(getTimestamp(3));
  });
});
