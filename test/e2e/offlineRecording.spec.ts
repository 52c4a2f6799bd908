import { fillRequiredFields, saveEvent } from './support/eventForm';
import {
  expect,
  expectSynced,
  getButton,
  getSyncBadge,
  openTab,
  setControls,
  test,
} from './support/fixtures';
import { hasRenderedStreets, listRenderedPins } from './support/map';
import { signInWithCode } from './support/signIn';

test("acceptance 6: an event recorded offline survives a restart and reaches a colleague's phone", async ({
  openDevice,
  server,
  team,
}) => {
  const colleaguePage = await openDevice({ session: team.colleague });
  const page = await openDevice();
  await signInWithCode(page, server, team.responder.user.email);
  await expectSynced(page);
  await expect.poll(() => hasRenderedStreets(page)).toBe(true);

  await setControls(page, { isAirplaneMode: true });
  await getButton(page, '+Add').click();
  await expect(page.getByText('Add address later')).toBeVisible();
  await fillRequiredFields(page);
  await saveEvent(page);

  async function expectPendingPin() {
    await expect(getSyncBadge(page)).toHaveText('1 pending');
    await expect
      .poll(() => listRenderedPins(page))
      .toMatchObject([{ syncState: 'pending', hasBadge: true }]);
  }
  await expectPendingPin();
  await page.reload();
  await expectPendingPin();
  expect(await server.listEvents(team.body.id)).toEqual([]);

  await setControls(page, { isAirplaneMode: false });
  await expectSynced(page);
  for (const device of [page, colleaguePage]) {
    await expect
      .poll(() => listRenderedPins(device))
      .toMatchObject([{ syncState: 'synced', hasBadge: false }]);
  }

  // The address that was left blank is looked up at sync.
  await expect
    .poll(() => server.listEvents(team.body.id))
    .toMatchObject([{ type: 'flood', locationSource: 'gps', addressSource: 'geocoder' }]);
  const [{ address }] = await server.listEvents(team.body.id);
  await openTab(colleaguePage, 'Events');
  await expect(colleaguePage.getByTestId('event-row')).toContainText(address!);
});
