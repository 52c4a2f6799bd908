import type { Page } from '@playwright/test';
import { METRES_PER_DEGREE } from '@reliefmark/domain';
import { DEMO_TOWN_CENTER } from '../../dev/demoTown/center';
import { buildCreate, buildUpdate } from '../support/changeBuilders';
import {
  fillRequiredFields,
  getSeverityOption,
  getTextField,
  getVisibleText,
  openEventDetail,
  saveEvent,
  tapSaveRepeatedly,
  waitForServerEvent,
} from './support/eventForm';
import {
  expect,
  expectNoAxeViolations,
  expectSynced,
  getButton,
  pressDialogButton,
  setControls,
  test,
} from './support/fixtures';
import { countRenderedEvents } from './support/map';

const COUNT_ERROR = 'Enter a whole number from 0 to 100,000.';

/** Holds the form's address lookups until the returned function answers them. */
async function deferAddressLookup(page: Page) {
  let resolveAddress: (address: object) => void;
  const address = new Promise<object>(resolve => (resolveAddress = resolve));
  await page.route('**/geo/reverse?*', async route =>
    route.fulfill({ json: { success: true, data: { address: await address } } }),
  );
  return (text: string, precision: string) => resolveAddress({ text, precision, distanceM: 5 });
}

test('acceptance 5: an event added online gets its address and pin, and reaches the server', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder, controls: { accuracyM: 100 } });
  await getButton(page, '+Add').click();
  await expect(getTextField(page, 'Precise address')).not.toHaveValue('');
  const address = await getTextField(page, 'Precise address').inputValue();
  await expect(
    getVisibleText(page, 'Still needed: type, access, occupancy, severity.'),
  ).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await fillRequiredFields(page);
  await saveEvent(page);

  await expect(getVisibleText(page, 'Event saved')).toBeVisible();
  await expect.poll(() => countRenderedEvents(page)).toBe(1);
  expect(await waitForServerEvent(server, team)).toMatchObject({
    ...DEMO_TOWN_CENTER,
    locationSource: 'gps',
    gpsAccuracyM: 100,
    address,
    addressSource: 'geocoder',
    type: 'flood',
    accessCondition: 'on_foot_only',
    occupancyType: 'residential',
    homelessCount: 0,
    severity: 3,
    status: 'open',
  });
});

test('acceptance 8: an invalid count, or type Other with no text, disables Save with an inline error', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await getButton(page, '+Add').click();
  await fillRequiredFields(page);

  for (const [invalid, valid] of [
    ['-3', '١٢'],
    ['1,5', '1,200'],
    ['100001', '1 200'],
    ['', '1.200'],
  ]) {
    await getTextField(page, 'Homeless people').fill(invalid!);
    await expect(getVisibleText(page, COUNT_ERROR)).toBeVisible();
    await expect(getButton(page, 'Save')).toBeDisabled();
    await getTextField(page, 'Homeless people').fill(valid!);
    await expect(getButton(page, 'Save')).toBeEnabled();
  }
  await getButton(page, 'One person more').click();

  await page.getByRole('radio', { name: 'Other' }).click();
  await expect(getVisibleText(page, 'Describe the event in a few words.')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getTextField(page, 'What kind of event?').fill('Gas leak');
  await saveEvent(page);

  expect(await waitForServerEvent(server, team)).toMatchObject({
    type: 'other',
    typeOther: 'Gas leak',
    homelessCount: 1201,
  });
});

test('a double tap on Save stores one event and one first action, with notes at the limit intact', async ({
  openDevice,
  server,
  team,
}) => {
  const notes = ' São João\n' + '🌊ñ'.repeat(995);
  const page = await openDevice({ session: team.responder });
  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await getTextField(page, 'Precise address').fill('Rua São João, 12');
  await getTextField(page, 'Homeless people').fill('١٢');
  await getTextField(page, 'Notes').fill(`${notes}x`);
  await expect(page.getByRole('alert')).toContainText(/2,?000 characters/);
  await getTextField(page, 'Notes').fill(notes);
  await expect(getVisibleText(page, '2000/2000')).toBeVisible();
  await getButton(page, 'Team on site').click();

  await tapSaveRepeatedly(page);

  await expectSynced(page);
  expect(await waitForServerEvent(server, team)).toMatchObject({
    notes,
    homelessCount: 12,
    addressSource: 'user',
    status: 'in_response',
    version: 2,
  });
});

test('a draft returns with its pin after a restart, and is gone after its save', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await getButton(page, '+Add').click();
  await expect(getButton(page, 'Move pin')).toBeVisible();
  await fillRequiredFields(page, { type: 'Fire', severity: 5 });
  await getTextField(page, 'Notes').fill('Gas cylinders inside');
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();

  await setControls(page, { position: { ...DEMO_TOWN_CENTER, lat: DEMO_TOWN_CENTER.lat + 0.01 } });
  await page.reload();
  await getButton(page, '+Add').click();
  await expect(getVisibleText(page, 'Draft restored')).toBeVisible();
  await expect(getVisibleText(page, /^You are 1.1 km from the pin/)).toBeVisible();
  await saveEvent(page);
  expect(await waitForServerEvent(server, team)).toMatchObject({
    ...DEMO_TOWN_CENTER,
    type: 'fire',
    severity: 5,
    notes: 'Gas cylinders inside',
  });

  await getButton(page, '+Add').click();
  await expect(getTextField(page, 'Notes')).toHaveValue('');
  await expect(getVisibleText(page, 'Draft restored')).toBeHidden();
});

test('leaving asks only after input, and a discarded draft does not return', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await getButton(page, '+Add').click();
  await expect(getTextField(page, 'Precise address')).not.toHaveValue('');
  await getButton(page, 'Close').click();

  await getButton(page, '+Add').click();
  await getSeverityOption(page, 2).click();
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Keep editing');
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  await page.reload();
  await getButton(page, '+Add').click();
  await expect(getSeverityOption(page, 2)).toBeChecked();
  await getButton(page, 'Discard draft').click();
  await pressDialogButton(page, 'Discard');
  await expect(getSeverityOption(page, 2)).not.toBeChecked();

  await getSeverityOption(page, 4).click();
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Discard');
  await getButton(page, '+Add').click();
  await expect(getSeverityOption(page, 4)).not.toBeChecked();
});

test('a full disk leaves the form as it was, with an error and nothing stored', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await expectSynced(page);
  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await setControls(page, { isDiskFull: true });
  await getTextField(page, 'Notes').fill('Water rising');
  await expect(getVisibleText(page, /^Draft not saved/)).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(getVisibleText(page, 'Event saved')).toBeHidden();
  await expect(getTextField(page, 'Notes')).toHaveValue('Water rising');
  expect(await server.listEvents(team.body.id)).toEqual([]);

  await setControls(page, { isDiskFull: false });
  await saveEvent(page);
  expect(await waitForServerEvent(server, team)).toMatchObject({ notes: 'Water rising' });
});

test('a late address never enters a field in use, and a locality is marked approximate', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  const answerLookup = await deferAddressLookup(page);
  const addressField = getTextField(page, 'Precise address');
  await Promise.all([page.waitForRequest('**/geo/reverse?*'), getButton(page, '+Add').click()]);
  await addressField.focus();
  answerLookup('Aires Puros', 'locality');
  await expect(addressField).toHaveAttribute('placeholder', 'Street and number');
  await addressField.pressSequentially('Bridge 2');
  await fillRequiredFields(page);
  await saveEvent(page);
  expect(await waitForServerEvent(server, team)).toMatchObject({
    address: 'Bridge 2',
    addressSource: 'user',
  });

  await getButton(page, '+Add').click();
  await expect(addressField).toHaveValue('Aires Puros');
  await expect(getVisibleText(page, /^Approximate\./)).toBeVisible();
});

test('a slow lookup leaves the address for later, and sync fills it in', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await deferAddressLookup(page);
  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await expect(getVisibleText(page, 'Add address later')).toBeVisible();
  await expect(getTextField(page, 'Precise address')).toHaveValue('');
  await saveEvent(page);
  await expect
    .poll(() => server.listEvents(team.body.id))
    .toMatchObject([{ addressSource: 'geocoder', version: 2 }]);
});

test('an open event 8 m away is offered before typing, and never blocks a new one', async ({
  openDevice,
  server,
  team,
}) => {
  const flood = buildCreate({ lat: DEMO_TOWN_CENTER.lat + 8 / METRES_PER_DEGREE });
  const closed = buildCreate({ type: 'storm' });
  await server.pushChanges(team.colleague, [
    flood,
    closed,
    buildUpdate(closed.id, { status: 'closed' }),
  ]);
  const page = await openDevice({ session: team.responder });

  await getButton(page, '+Add').click();
  await expect(getVisibleText(page, '1 event already within 30 m')).toBeVisible();
  await expect(getVisibleText(page, 'Flood · 8 m')).toBeVisible();
  await getButton(page, 'Add action').click();
  await expect(getTextField(page, 'Action taken')).toBeVisible();
  await getButton(page, 'Team on site').click();
  await saveEvent(page);
  await expect
    .poll(() => server.listEvents(team.body.id))
    .toContainEqual(expect.objectContaining({ id: flood.id, status: 'in_response' }));

  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await saveEvent(page);
  await expect.poll(() => server.listEvents(team.body.id)).toHaveLength(3);
});

test('saving a rejected event unchanged sends it again', async ({ openDevice, server, team }) => {
  const page = await openDevice({ session: team.responder });
  const rejection = { success: false, code: 'invalid_request', message: 'refused by the test' };
  await page.route('**/sync/push', route => route.fulfill({ status: 400, json: rejection }), {
    times: 1,
  });
  await getButton(page, '+Add').click();
  await getTextField(page, 'Precise address').fill('Bridge 2');
  await fillRequiredFields(page);
  await saveEvent(page);
  await openEventDetail(page, 'Bridge 2');
  await expect(getVisibleText(page, 'Not everything has been sent')).toBeVisible();

  await getButton(page, 'Edit').click();
  await saveEvent(page);

  expect(await waitForServerEvent(server, team)).toMatchObject({ address: 'Bridge 2', version: 1 });
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
});

for (const theme of ['light', 'dark'] as const) {
  test(`the form, the crosshair and the coordinate sheet are accessible in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    await server.pushChanges(team.colleague, [buildCreate()]);
    const page = await openDevice({ session: team.responder, preferences: { theme } });
    await getButton(page, '+Add').click();
    await expect(getButton(page, 'Add action')).toBeVisible();
    await fillRequiredFields(page, { type: 'Other' });
    await expectNoAxeViolations(page);
    await getButton(page, 'Move pin').click();
    await expectNoAxeViolations(page);
    await getButton(page, 'Type coordinates').click();
    await getTextField(page, 'Latitude and longitude').fill('34.85, 56.19');
    await expectNoAxeViolations(page);
  });
}
