import type { Page } from '@playwright/test';
import { getBoundsCenter, getDistanceM } from '@reliefmark/domain';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  openTab,
  pressDialogButton,
  setControls,
  test,
} from './support/fixtures';
import {
  clearViewedTiles,
  getMapZoom,
  hasRenderedStreets,
  listRenderedFeatures,
  panMapTo,
  waitForMapIdle,
} from './support/map';

async function openSetting(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await getButton(page, name).click();
}

async function openAreaPicker(page: Page) {
  await expect.poll(() => getMapZoom(page)).toBe(15);
  await openSetting(page, /^Offline maps/);
  await getButton(page, 'Choose an area on the map').click();
  await waitForMapIdle(page);
}

async function restartInAirplaneMode(page: Page) {
  await setControls(page, { isAirplaneMode: true });
  await clearViewedTiles(page);
  await page.reload();
}

test('streets that were viewed survive a restart in airplane mode', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await expect.poll(() => getMapZoom(page)).toBe(15);
  await expect.poll(() => hasRenderedStreets(page)).toBe(true);
  await waitForMapIdle(page);

  await setControls(page, { isAirplaneMode: true });
  await page.reload();
  await expect.poll(() => getMapZoom(page)).toBe(15);
  await expect.poll(() => hasRenderedStreets(page)).toBe(true);
});

test('airplane mode shows streets after a download, and the grid once it is deleted', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await openAreaPicker(page);
  await expect(page.getByText(/^\d+ m × [\d.]+ km · about [\d.]+\s[kM]B$/)).toBeVisible();
  await getButton(page, 'Download this area').click();
  await expect(page.getByRole('group', { name: 'Area 1' })).toContainText('Ready for offline use');

  await restartInAirplaneMode(page);
  await expect.poll(() => getMapZoom(page)).toBe(15);
  await expect.poll(() => hasRenderedStreets(page)).toBe(true);

  await openSetting(page, /^Offline maps/);
  await getButton(page, 'Delete Area 1').click();
  await pressDialogButton(page, 'Delete');
  await expect(page.getByText('No maps downloaded yet')).toBeVisible();
  await restartInAirplaneMode(page);
  await expect.poll(() => listRenderedFeatures(page, 'grid-line')).not.toHaveLength(0);
  expect(await hasRenderedStreets(page)).toBe(false);

  await setControls(page, { isAirplaneMode: false });
  await expect.poll(() => hasRenderedStreets(page)).toBe(true);
  await expect(page.getByText('No street map here')).toBeHidden();
});

test('the region is offered once; a download that stops at 60% is incomplete and resumes', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    preferences: { hasSeenOfflineMapOffer: false },
  });
  await getButton(page, 'Download').click();
  await page.route('**/tiles/**', async route => {
    const percent = await page.evaluate(
      () => document.querySelector('[aria-valuenow]')?.ariaValueNow,
    );
    await (Number(percent) >= 60 ? route.abort() : route.continue());
  });
  await getButton(page, 'Download region').click();
  const region = page.getByRole('group', { name: 'Montevideo' });
  await expect(region).toContainText(/Incomplete · 6\d%/, { timeout: 90_000 });
  await expect(region.getByRole('alert')).toContainText('The download stopped');

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await waitForMapIdle(page);
  await expect(getButton(page, 'Not now')).toBeHidden();
  await openSetting(page, /^Offline maps/);
  await expect(region).toContainText(/Incomplete · 6\d%/);
  await getButton(page, 'Resume').click();
  await expect(region).toContainText('Ready for offline use', { timeout: 90_000 });
});

test('a cancelled download is incomplete and resumes', async ({ openDevice, team }) => {
  const page = await openDevice({ session: team.responder });
  await openAreaPicker(page);
  // Leaves every tile request pending.
  await page.route('**/tiles/**', () => {});
  await getButton(page, 'Download this area').click();
  await getButton(page, 'Cancel').click();
  const area = page.getByRole('group', { name: 'Area 1' });
  await expect(area).toContainText('Incomplete');
  await expect(area.getByRole('alert')).toBeHidden();

  await page.unrouteAll();
  await getButton(page, 'Resume').click();
  await expect(area).toContainText('Ready for offline use');
});

test('an area with no tiles or past the limit is refused until another is framed', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await openAreaPicker(page);
  await panMapTo(page, { lat: -22.9, lng: -43.2 });
  await expect(page.getByText(/^There is no street map for this area/)).toBeVisible();
  await expect(getButton(page, 'Download this area')).toBeDisabled();

  await panMapTo(page, { lat: -34, lng: -56 }, 5.5);
  await expect(page.getByText(/^Too large to download/)).toBeVisible();
  await expect(getButton(page, 'Download this area')).toBeDisabled();

  await getButton(page, 'Zoom in').click();
  await expect(getButton(page, 'Download this area')).toBeEnabled();
});

test('an admin corrects the region by framing the map', async ({ openDevice, team }) => {
  const center = { lat: -34.87, lng: -56.17 };
  const page = await openDevice({
    session: team.admin,
    controls: { locationPermission: 'denied' },
  });
  await openSetting(page, /^Organisation’s region/);
  await panMapTo(page, center, 13);
  await expect(page.getByText(/^2\.8 km × /)).toBeVisible();
  const response = page.waitForResponse('**/bodies/me');
  await getButton(page, 'Save region').click();
  await expect(page.getByText('Region saved')).toBeVisible();
  const { regionBounds } = (await (await response).json()).data.body;
  expect(getDistanceM(getBoundsCenter(regionBounds), center)).toBeLessThan(100);

  await page.reload();
  await expect.poll(() => getMapZoom(page)).toBeCloseTo(13, 0);
});

for (const theme of ['light', 'dark'] as const) {
  test(`the offline map screens have no accessibility violations in the ${theme} theme`, async ({
    openDevice,
    team,
  }) => {
    const page = await openDevice({ session: team.responder, preferences: { theme } });
    await openAreaPicker(page);
    await expectNoAxeViolations(page);
    await getButton(page, 'Download this area').click();
    await expect(page.getByText('Ready for offline use')).toBeVisible();
    await expectNoAxeViolations(page);
  });
}
