import { getDistanceM, METRES_PER_DEGREE } from '@reliefmark/domain';
import { DEMO_TOWN_CENTER } from '../../dev/demoTown/center';
import {
  fillRequiredFields,
  getTextField,
  getVisibleText,
  saveEvent,
  waitForServerEvent,
} from './support/eventForm';
import { expect, getButton, setControls, test } from './support/fixtures';
import { dragMap, getMap, getMapCenter, panMapTo, waitForMapIdle } from './support/map';

const MANUAL_SOURCE = { locationSource: 'manual', gpsAccuracyM: null };

test('acceptance 7: with location denied, +Add opens the crosshair and saves a manual pin', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    controls: { locationPermission: 'denied' },
  });
  await expect(getVisibleText(page, 'Location off – place pins manually')).toBeVisible();
  await getButton(page, '+Add').click();
  await getButton(page, 'Back').click();
  await getButton(page, '+Add').click();
  await expect(getButton(page, 'Confirm pin')).toBeEnabled();
  await dragMap(page, 60, -40);
  const center = await getMapCenter(page);
  await getButton(page, 'Confirm pin').click();
  await fillRequiredFields(page);
  await saveEvent(page);

  const event = await waitForServerEvent(server, team);
  expect(event).toMatchObject(MANUAL_SOURCE);
  expect(getDistanceM(event, center)).toBeLessThan(1);
});

test('an accurate fix that is 20 minutes old is not used, and a typed point on the equator is', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    controls: { accuracyM: 5, fixAgeMs: 20 * 60_000 },
  });
  await getButton(page, '+Add').click();
  await getButton(page, 'Place by hand').click();
  await getButton(page, 'Back').click();
  await fillRequiredFields(page);
  await expect(getVisibleText(page, 'Still needed: pin.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await expect(getButton(page, 'Use GPS')).toBeHidden();

  await getButton(page, 'Place by hand').click();
  await getButton(page, 'Type coordinates').click();
  await getTextField(page, 'Latitude and longitude').fill('95, 10');
  await getButton(page, 'Use these coordinates').click();
  await expect(page.getByRole('alert')).toContainText('Latitude goes from −90 to 90');
  await getTextField(page, 'Latitude and longitude').fill(`0°0'0"N 78°27'18"O`);
  await expect(page.getByText('Check the minus signs')).toBeVisible();
  await getButton(page, 'Use these coordinates').click();
  await saveEvent(page);

  expect(await waitForServerEvent(server, team)).toMatchObject({
    ...MANUAL_SOURCE,
    lat: 0,
    lng: -78.455,
  });
});

test('after 15 s with no fix the crosshair opens once typing ends, and a late fix is only offered', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    controls: { hasFix: false },
    preparePage: blankPage => blankPage.clock.install(),
  });
  await getButton(page, '+Add').click();
  await getTextField(page, 'Notes').fill('Typed while waiting');
  await expect(getVisibleText(page, 'Finding your position…')).toBeVisible();

  await page.clock.fastForward(15_000);
  await expect(getVisibleText(page, 'Finding your position…')).toBeHidden();
  await getTextField(page, 'Notes').blur();
  await expect(page.getByRole('heading', { name: 'Place the pin' })).toBeVisible();
  await setControls(page, { hasFix: true, accuracyM: 6 });
  await getButton(page, 'Back').click();
  await fillRequiredFields(page);
  await expect(getVisibleText(page, 'Still needed: pin.')).toBeVisible();
  await getButton(page, 'Use GPS').click();
  await saveEvent(page);

  expect(await waitForServerEvent(server, team)).toMatchObject({
    locationSource: 'gps',
    gpsAccuracyM: 6,
    notes: 'Typed while waiting',
  });
});

test('a poor fix needs confirming, and a pin dragged 300 m stays when a better fix arrives', async ({
  openDevice,
  server,
  team,
}) => {
  const target = { ...DEMO_TOWN_CENTER, lat: DEMO_TOWN_CENTER.lat + 300 / METRES_PER_DEGREE };
  const page = await openDevice({ session: team.responder, controls: { accuracyM: 250 } });
  await getButton(page, '+Add').click();
  await expect(getVisibleText(page, 'GPS is only accurate to ±250 m')).toBeVisible();
  await fillRequiredFields(page);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getButton(page, 'Confirm pin').click();
  await expect(getVisibleText(page, /^GPS ±250 m · /)).toBeVisible();
  await expect(getButton(page, 'Save')).toBeEnabled();

  await getButton(page, 'Move pin').click();
  await waitForMapIdle(page);
  await panMapTo(page, target);
  await getButton(page, 'Confirm pin').click();
  await setControls(page, { accuracyM: 4 });
  await expect(getVisibleText(page, 'You are 300 m from the pin (±4 m)')).toBeVisible();
  await saveEvent(page);

  const event = await waitForServerEvent(server, team);
  expect(event).toMatchObject(MANUAL_SOURCE);
  expect(getDistanceM(event, target)).toBeLessThan(1);
});

test('a crosshair dragged across the antimeridian stores a wrapped longitude', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    controls: { position: { lat: -16.8, lng: -179.99 } },
  });
  await getButton(page, '+Add').click();
  await getButton(page, 'Move pin').click();
  await waitForMapIdle(page);
  await panMapTo(page, { lat: -16.8, lng: -180.02 });
  await getButton(page, 'Confirm pin').click();
  await fillRequiredFields(page);
  await saveEvent(page);

  expect(await waitForServerEvent(server, team)).toMatchObject({ lat: -16.8, lng: 179.98 });
});

test('a long press keeps its own pin, and leaves an earlier draft for the next +Add', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await getButton(page, '+Add').click();
  await getTextField(page, 'Notes').fill('Earlier site');
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  await page.reload();

  await waitForMapIdle(page);
  await panMapTo(page, DEMO_TOWN_CENTER, 16);
  await getMap(page).hover({ position: { x: 80, y: 220 } });
  await page.mouse.down();
  await expect(getVisibleText(page, 'You also have an unfinished event')).toBeVisible();
  await page.mouse.up();
  await fillRequiredFields(page);
  await saveEvent(page);
  const event = await waitForServerEvent(server, team);
  expect(event).toMatchObject({ ...MANUAL_SOURCE, notes: null });
  expect(getDistanceM(event, DEMO_TOWN_CENTER)).toBeGreaterThan(100);

  await getButton(page, '+Add').click();
  await expect(getTextField(page, 'Notes')).toHaveValue('Earlier site');
});
