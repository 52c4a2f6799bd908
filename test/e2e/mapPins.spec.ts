import type { Page } from '@playwright/test';
import { DEMO_TOWN_CENTER } from '../../dev/demoTown/center';
import { buildAction, buildCreate, buildDelete, buildUpdate } from '../support/changeBuilders';
import { fillRequiredFields, saveEvent } from './support/eventForm';
import {
  expect,
  expectNoAxeViolations,
  expectSynced,
  getButton,
  setControls,
  test,
} from './support/fixtures';
import {
  countRenderedEvents,
  getMapZoom,
  listRenderedClusters,
  listRenderedFeatures,
  listRenderedPins,
  panMapTo,
  recordSourceUpdates,
  tapPin,
  waitForMapIdle,
} from './support/map';

/** Events on a square lattice 450 m wide, around the demo town's centre. */
function buildLattice(eventCount: number) {
  const columnCount = Math.ceil(Math.sqrt(eventCount));
  const getOffset = (index: number) => (index / columnCount - 0.5) * 0.004;
  return Array.from({ length: eventCount }, (_, index) =>
    buildCreate({
      lat: DEMO_TOWN_CENTER.lat + getOffset(Math.floor(index / columnCount)),
      lng: DEMO_TOWN_CENTER.lng + getOffset(index % columnCount),
    }),
  );
}

function getPreview(page: Page) {
  return page.getByRole('region', { name: 'Event preview' });
}

async function tapCluster(page: Page, eventCount?: number) {
  await waitForMapIdle(page);
  const clusters = await listRenderedClusters(page);
  const { x, y } = clusters.find(
    cluster => cluster.x < 280 && cluster.eventCount === (eventCount ?? cluster.eventCount),
  )!;
  await page.mouse.click(x, y);
}

async function dragPreview(page: Page, deltaY: number) {
  const heading = getPreview(page).getByRole('heading');
  await expect(getPreview(page)).toBeInViewport({ ratio: 0.99 });
  await heading.hover();
  const { x, y } = (await heading.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + deltaY, { steps: 12 });
  await page.mouse.up();
}

async function recordEvent(page: Page) {
  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await saveEvent(page);
}

test('clusters form at 51 pins and not at 50, and a tap on one zooms in', async ({
  openDevice,
  server,
  team,
}) => {
  const [lastEvent, ...closedEvents] = buildLattice(51);
  await server.pushChanges(team.colleague, [
    ...closedEvents,
    ...closedEvents.map(({ entityId }) => buildUpdate(entityId, { status: 'closed' })),
  ]);
  const page = await openDevice({ session: team.responder });
  await expect.poll(() => listRenderedPins(page)).toHaveLength(50);
  expect(await listRenderedClusters(page)).toEqual([]);

  await server.pushChanges(team.colleague, [
    lastEvent!,
    buildUpdate(lastEvent!.entityId, { ...DEMO_TOWN_CENTER, locationSource: 'manual' }),
  ]);
  await expect.poll(() => listRenderedFeatures(page, 'digit-0')).not.toHaveLength(0);
  await expect.poll(() => countRenderedEvents(page)).toBe(51);
  // The one open event colours its cluster.
  expect((await listRenderedClusters(page)).filter(({ status }) => status === 'open')).toHaveLength(
    1,
  );

  await tapCluster(page);
  await expect.poll(() => getMapZoom(page)).toBeGreaterThanOrEqual(16);
});

for (const totalCount of [20, 60]) {
  test(`a tap lists the 6 of ${totalCount} events that share one position`, async ({
    openDevice,
    server,
    team,
  }) => {
    const position = { lat: -34.84, lng: -56.19 };
    const sharedEvents = [1, 2, 3, 4, 5, 6].map(flat =>
      buildCreate({ ...position, address: `Millán 3890, flat ${flat}` }),
    );
    await server.pushChanges(team.colleague, [...sharedEvents, ...buildLattice(totalCount - 6)]);
    const page = await openDevice({
      session: team.responder,
      controls: { position },
      preferences: { theme: totalCount > 50 ? 'dark' : 'light' },
    });
    await expect.poll(() => countRenderedEvents(page)).toBe(6);

    await (totalCount > 50 ? tapCluster(page, 6) : tapPin(page, sharedEvents[0]!.entityId));
    const rows = page
      .getByRole('dialog', { name: '6 events here' })
      .getByRole('button', { name: /flat/ });
    await expect(rows).toHaveText([/flat 6/, /flat 5/, /flat 4/, /flat 3/, /flat 2/, /flat 1/]);
    await expectNoAxeViolations(page);
    await rows.nth(2).click();
    await expect(getPreview(page)).toContainText('flat 4');
  });
}

test('a pin opens the preview, which leads to the details and follows changes', async ({
  openDevice,
  server,
  team,
}) => {
  const event = buildCreate({ lat: -34.849, lng: -56.194, homelessCount: 14 });
  const eventId = event.entityId;
  await server.pushChanges(team.colleague, [event, buildAction(eventId, 'Street cordoned.')]);
  const page = await openDevice({ session: team.responder });

  await tapPin(page, eventId);
  for (const text of [
    'Flood',
    'In response',
    '14',
    'On foot only',
    '310 m NE',
    'Street cordoned.',
  ]) {
    await expect(getPreview(page).getByText(text, { exact: true })).toBeVisible();
  }
  await dragPreview(page, 220);
  await expect(getPreview(page)).toBeHidden();

  await tapPin(page, eventId);
  await dragPreview(page, -420);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'View details').click();
  await getButton(page, 'Back').click();

  await expect(getPreview(page)).toBeVisible();
  await server.pushChanges(team.colleague, [buildDelete(eventId)]);
  await expect(getPreview(page)).toBeHidden();
  await expect.poll(() => listRenderedPins(page)).toEqual([]);
  await expect(getButton(page, '+Add')).toBeVisible();
});

test('a saved event is not left hidden by the filter or off screen', async ({
  openDevice,
  server,
  team,
}) => {
  const fire = buildCreate({ type: 'fire', lat: -34.849 });
  await server.pushChanges(team.colleague, [fire, buildCreate({ type: 'storm', lat: -34.853 })]);
  const page = await openDevice({ session: team.responder });
  await getButton(page, 'All events').click();
  await page.getByRole('checkbox', { name: 'Fire' }).click();
  await getButton(page, 'Show 1 event').click();
  await expect(getButton(page, 'Fire')).toBeVisible();
  await expect.poll(() => listRenderedPins(page)).toMatchObject([{ eventId: fire.entityId }]);

  await panMapTo(page, { lat: -34.89, lng: -56.16 });
  await recordEvent(page);
  await expect(getButton(page, 'All events')).toBeVisible();
  await expect.poll(() => listRenderedPins(page)).toHaveLength(3);
});

test('among 12,000 events a pending pin stands apart, and the source stays small', async ({
  openDevice,
  server,
  team,
}) => {
  test.slow();
  await server.pushChanges(team.colleague, buildLattice(12_000));
  const page = await openDevice({ session: team.responder });
  await expect.poll(() => countRenderedEvents(page), { timeout: 240_000 }).toBe(12_000);
  await expectSynced(page);

  await setControls(page, { isAirplaneMode: true });
  const listSourceUpdates = await recordSourceUpdates(page, 'clustered');
  await recordEvent(page);
  await expect
    .poll(() => listRenderedPins(page))
    .toContainEqual(expect.objectContaining({ syncState: 'pending', hasBadge: true }));
  expect(await listSourceUpdates()).toEqual([]);

  await getButton(page, 'Zoom in').click();
  await expect.poll(listSourceUpdates).not.toEqual([]);
  expect(Math.max(...(await listSourceUpdates()))).toBeLessThan(1000);
});

for (const theme of ['light', 'dark'] as const) {
  test(`the map and its sheets have no accessibility violations in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    const event = buildCreate();
    await server.pushChanges(team.colleague, [event]);
    const page = await openDevice({
      session: team.responder,
      controls: { locationPermission: 'approximate' },
      preferences: { theme, hasSeenOfflineMapOffer: false },
    });
    await expect(page.getByText('Your position is only approximate')).toBeVisible();
    await expectNoAxeViolations(page);
    await tapPin(page, event.entityId);
    await expect(getPreview(page)).toBeInViewport({ ratio: 0.99 });
    await expectNoAxeViolations(page);
    await getButton(page, 'All events').click();
    await expectNoAxeViolations(page);
  });
}
