import { describe, expect, it, vi } from 'vitest';
import { buildPinData, getAggregationWindow, type PinEvent } from './pinData';

const VIEWPORT = { center: { lat: -34.85, lng: -56.2 }, zoom: 12, width: 390, height: 780 };

function buildEvents(eventCount: number, overrides: Partial<PinEvent> = {}): PinEvent[] {
  return Array.from({ length: eventCount }, (_, index) => ({
    id: `event-${index}`,
    type: 'flood',
    status: 'closed',
    syncState: 'synced',
    lat: VIEWPORT.center.lat + 0.04 * Math.sin(index),
    lng: VIEWPORT.center.lng + 0.03 * Math.sin(index * Math.E),
    ...overrides,
  }));
}

async function buildProperties(events: PinEvent[], options = {}) {
  const { clustered, unclustered, matchCount } = await buildPinData(events, {
    matchesFilter: () => true,
    focusedEventId: null,
    aggregationWindow: null,
    yieldToEventLoop: async () => {},
    ...options,
  });
  return {
    clustered: clustered.features.map(feature => feature.properties!),
    unclustered: unclustered.features.map(feature => feature.properties!),
    matchCount,
  };
}

describe('buildPinData', () => {
  const aggregationWindow = getAggregationWindow(VIEWPORT);

  it.each([
    [50, 'synced', 0],
    [51, 'synced', 51],
    [50, 'pending', 0],
    [51, 'pending', 51],
  ] as const)('of %i %s events it clusters %i', async (eventCount, syncState, expectedCount) => {
    const { clustered, unclustered } = await buildProperties(
      buildEvents(eventCount, { syncState }),
    );
    expect([clustered.length, unclustered.length]).toEqual([
      expectedCount,
      eventCount - expectedCount,
    ]);
  });

  it('applies the threshold to the events that pass the filter', async () => {
    const events = [...buildEvents(600), ...buildEvents(50, { type: 'fire' })];
    const matchesFilter = ({ type }: PinEvent) => type === 'fire';
    expect(await buildProperties(events, { matchesFilter, aggregationWindow })).toMatchObject({
      clustered: [],
      unclustered: { length: 50 },
      matchCount: 50,
    });
  });

  it('keeps unsent events and the focused event out of the clusters', async () => {
    const events = buildEvents(60);
    events[55]!.syncState = 'pending';
    events[56]!.syncState = 'failed';
    const { clustered, unclustered } = await buildProperties(events, { focusedEventId: 'event-3' });
    expect(unclustered.map(pin => pin.eventId)).toEqual(['event-55', 'event-56', 'event-3']);
    expect(clustered).toHaveLength(57);
  });

  it('reduces 120,000 events to a bounded number of points, in batches, and loses none', async () => {
    const yieldToEventLoop = vi.fn(async () => {});
    const { clustered } = await buildProperties(buildEvents(120_000), {
      aggregationWindow,
      yieldToEventLoop,
    });
    expect(clustered.length).toBeLessThan(400);
    expect(clustered.reduce((sum, cell) => sum + cell.eventCount, 0)).toBe(120_000);
    expect(Math.max(...clustered.map(cell => cell.east - cell.west))).toBeLessThan(0.006);
    expect(yieldToEventLoop).toHaveBeenCalledTimes(15);
  });

  it('gives a cell the most urgent status and the worst sync state of its events', async () => {
    const events = buildEvents(60, { ...VIEWPORT.center, syncState: 'pending' });
    events[7]!.status = 'in_response';
    events[8]!.syncState = 'failed';
    expect((await buildProperties(events, { aggregationWindow })).clustered).toMatchObject([
      { eventCount: 60, statusRank: 1, syncRank: 2 },
    ]);
  });

  it('includes both sides of the antimeridian, and omits events far from the viewport', async () => {
    const events = [179.99, -179.99, 170].flatMap(lng => buildEvents(20, { lat: 0, lng }));
    const { clustered, matchCount } = await buildProperties(events, {
      aggregationWindow: getAggregationWindow({ ...VIEWPORT, center: { lat: 0, lng: 179.995 } }),
    });
    expect(clustered.map(cell => cell.west)).toEqual([179.99, -179.99]);
    expect(matchCount).toBe(60);
  });
});
