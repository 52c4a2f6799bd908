import { EVENT_STATUSES, EVENT_TYPES, SEVERITY_LEVELS } from '@reliefmark/domain';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  createIndexWith,
  FILTER_CONTEXT,
  localEventArbitrary,
} from '../../../../test/support/localEvents';
import { EMPTY_FILTER } from '../eventQuery/eventFilter';
import { createSelectionView } from '../eventQuery/eventSelection';
import { countEventsPerDay } from './dailyCounts';
import { createSummaryView } from './eventSummary';

const EVENTS = fc
  .sample(localEventArbitrary, { seed: 1, numRuns: 5000, unbiased: true })
  .map((event, index) => ({ ...event, id: String(index) }));

// New York moves its clocks on 14 March 2027, two days before FILTER_CONTEXT.nowMs.
describe.each(['UTC', 'America/New_York', 'Asia/Kathmandu'])('in time zone %s', timeZone => {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const getDate = event => dateFormat.format(new Date(event.createdAt));

  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test.each([
    ['all', () => true],
    ['last24Hours', event => event.createdAt >= '2027-03-15T15:00'],
    ['last7Days', event => getDate(event) >= '2027-03-10'],
    ['last30Days', event => getDate(event) >= '2027-02-15'],
  ])('the figures for period %s equal an independent count', (period, isInPeriod) => {
    const index = createIndexWith(EVENTS);
    const { totals, unattendedEvents } = createSummaryView(index, period, FILTER_CONTEXT)();
    const events = EVENTS.filter(isInPeriod);
    const listEventsWith = (field, value) => events.filter(event => event[field] === value);

    for (const type of EVENT_TYPES)
      expect(totals.byType[type]).toBe(listEventsWith('type', type).length);
    for (const level of SEVERITY_LEVELS) {
      expect(totals.bySeverity[level]).toBe(listEventsWith('severity', level).length);
    }
    for (const status of EVENT_STATUSES) {
      const matches = listEventsWith('status', status);
      expect(totals.byStatus[status]).toBe(matches.length);
      expect(totals.homelessByStatus[status]).toBe(
        matches.reduce((sum, event) => sum + event.homelessCount, 0),
      );
    }
    expect(unattendedEvents.length).toBe(
      events.filter(event => event.severity >= 4 && event.status !== 'closed' && !event.actionCount)
        .length,
    );
  });

  test('each daily count equals an independent count and the list for that day', () => {
    const index = createIndexWith(EVENTS);
    const days = countEventsPerDay(index.newestFirst.listEvents(), FILTER_CONTEXT.nowMs);
    const expected = [10, 11, 12, 13, 14, 15, 16].map(
      day => EVENTS.filter(event => getDate(event) === `2027-03-${day}`).length,
    );
    const countListed = ({ dayStartMs }) =>
      createSelectionView(index, { ...EMPTY_FILTER, dayStartMs }, FILTER_CONTEXT)().events.length;

    expect(expected).not.toContain(0);
    expect(days.map(day => day.eventCount)).toEqual(expected);
    expect(days.map(countListed)).toEqual(expected);
  });
});
