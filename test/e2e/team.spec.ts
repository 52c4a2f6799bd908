import type { Page } from '@playwright/test';
import {
  expect,
  expectNoAxeViolations,
  expectSynced,
  getButton,
  openTab,
  pressDialogButton,
  setControls,
  test,
} from './support/fixtures';
import { signInWithCode } from './support/signIn';

function getMemberRow(page: Page, name = '') {
  return getButton(page, new RegExp(`^${name}.*@`));
}

async function openInvitationForm(page: Page) {
  await openTab(page, 'Team');
  await getButton(page, 'Invite').click();
  return page.getByLabel('Email addresses');
}

async function requestMemberAction(page: Page, name: string, actionLabel: string) {
  await getMemberRow(page, name).click();
  await pressDialogButton(page, actionLabel);
}

async function confirmAction(page: Page, question: string, confirmLabel: string) {
  await page
    .getByRole('dialog', { name: question })
    .getByRole('button', { name: confirmLabel })
    .click();
}

test('acceptance 3: an invitation outside the allowed domains is refused and creates no user', async ({
  openDevice,
  server,
  team,
}) => {
  const email = `pump7@not${team.domain}`;
  const page = await openDevice({ session: team.admin });
  const addressesField = await openInvitationForm(page);
  await addressesField.fill(email);
  await getButton(page, 'Send invitation').click();

  await expect(page.getByRole('alert')).toContainText('1 address was not invited');
  await expect(page.getByRole('listitem')).toContainText(
    'Not in your organisation’s allowed domains',
  );
  await expect(addressesField).toHaveValue(email);
  expect(await server.services.team.listMembers(team.admin)).toHaveLength(3);
  expect(server.mailer.listMessages(email)).toEqual([]);
});

test('a pasted list gets a result for each address, and failed ones stay for correction', async ({
  openDevice,
  server,
  team: { admin, domain },
}) => {
  await server.createTeam({ allowedDomains: [`port.${domain}`] });
  const page = await openDevice({ session: admin });
  const addressesField = await openInvitationForm(page);
  await addressesField.fill(
    `"Pump, 7" <Pump7@${domain}>; responder@${domain}, admin@port.${domain}\nDrone 1\tdrone1@${domain}\nshelter3@city`,
  );
  await getButton(page, 'Send 5 invitations').click();

  await expect(page.getByRole('listitem')).toHaveText([
    /^admin@port.*Already has an account outside your organisation/,
    /^shelter3@city.*Not a valid email address/,
    /^responder@.*Already on your team/,
    /^pump7@.*Invited/,
    /^drone1@.*Invited/,
  ]);
  await expect(addressesField).toHaveValue(`admin@port.${domain}\nshelter3@city`);
  await expect.poll(() => server.mailer.listMessages(`pump7@${domain}`)).toHaveLength(1);

  await addressesField.fill(`shelter3@${domain}`);
  await page.getByRole('radio', { name: /^Administrator/ }).click();
  await getButton(page, 'Send invitation').click();
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: '3 Invited' }).click();
  await expect(getMemberRow(page)).toHaveCount(3);
  await expect(getMemberRow(page, 'pump7')).toContainText('Invited · Responder');
  await expect(getMemberRow(page, 'shelter3')).toContainText('Invited · Administrator');
});

test('a list that is too long or cannot be sent is kept', async ({ openDevice, team }) => {
  const addresses = Array.from({ length: 201 }, (_, index) => `unit${index}@${team.domain}`);
  const page = await openDevice({ session: team.admin });
  const addressesField = await openInvitationForm(page);
  await addressesField.fill(addresses.join(' '));
  await getButton(page, 'Send 201 invitations').click();
  await expect(page.getByRole('alert')).toContainText('Send at most 200 invitations at a time');
  await expect(addressesField).toHaveValue(addresses.join(' '));

  await addressesField.fill(addresses.slice(0, 8).join(' '));
  await setControls(page, { isAirplaneMode: true });
  await getButton(page, 'Send 8 invitations').click();
  await expect(page.getByRole('alert')).toContainText('The server did not answer');
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Keep editing');

  await setControls(page, { isAirplaneMode: false });
  await getButton(page, 'Send 8 invitations').click();
  await expect(page.getByRole('heading', { name: '8 people invited' })).toBeVisible();
  await getButton(page, 'Show all 8 results').click();
  await expect(page.getByRole('listitem')).toHaveCount(8);
});

test('deactivation signs the user out, and reactivation lets them sign in again', async ({
  openDevice,
  server,
  team,
}) => {
  const memberPage = await openDevice({ session: team.responder });
  await expectSynced(memberPage);
  const page = await openDevice({ session: team.admin });
  await openTab(page, 'Team');
  await requestMemberAction(page, 'Boat team 2', 'Deactivate');
  await confirmAction(page, 'Deactivate Boat team 2?', 'Deactivate');
  await expect(getMemberRow(page, 'Boat team 2')).toContainText('Deactivated');
  await expect(memberPage.getByText('Your account was deactivated')).toBeVisible();

  await requestMemberAction(page, 'Boat team 2', 'Reactivate');
  await confirmAction(page, 'Reactivate Boat team 2?', 'Reactivate');
  await expect(getMemberRow(page, 'Boat team 2')).toContainText('Active · Responder');
  await signInWithCode(memberPage, server, team.responder.user.email);
  await expectSynced(memberPage);
});

test('the last admin can step down only after promoting someone, and is warned', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.admin });
  await openTab(page, 'Team');
  await getMemberRow(page, 'Duty officer').click();
  await expect(page.getByText('The only administrator')).toBeVisible();
  await expect(getButton(page, 'Make responder')).toBeDisabled();
  await expect(getButton(page, 'Deactivate')).toBeDisabled();
  await pressDialogButton(page, 'Close');

  await requestMemberAction(page, 'Rescue 4', 'Make administrator');
  await confirmAction(page, 'Make Rescue 4 an administrator?', 'Change role');
  await expect(getMemberRow(page, 'Rescue 4')).toContainText('Administrator');
  await requestMemberAction(page, 'Duty officer', 'Make responder');
  await confirmAction(page, 'Give up your administrator role?', 'Change role');
  await expect(page.getByRole('tab')).toHaveText(['Map', 'Events', 'Summary', 'Settings']);
});

test('an admin who deactivates their own account is warned, then signed out', async ({
  openDevice,
  server,
  team,
}) => {
  await server.services.team.updateMember(team.admin, team.colleague.user.id, {
    role: 'body_admin',
  });
  const page = await openDevice({ session: team.admin });
  await openTab(page, 'Team');
  await requestMemberAction(page, 'Duty officer', 'Deactivate');
  await confirmAction(page, 'Deactivate your own account?', 'Deactivate');
  await expect(page.getByText('Your account was deactivated')).toBeVisible();
});

test('the team can be searched after an offline restart, and a change reports its failure', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.admin });
  await openTab(page, 'Team');
  await expect(getMemberRow(page)).toHaveCount(3);
  await setControls(page, { isAirplaneMode: true });
  await page.reload();
  await openTab(page, 'Team');
  await expect(page.getByText('This is the list saved on this phone')).toBeVisible();

  await page.getByRole('searchbox').fill('4 RESCÚE ');
  await expect(getMemberRow(page)).toHaveText([/^Rescue 4.*Last contact/]);
  await page.getByRole('searchbox').fill('helicopter');
  await getButton(page, 'Show everyone').click();

  await requestMemberAction(page, 'Boat team 2', 'Deactivate');
  await confirmAction(page, 'Deactivate Boat team 2?', 'Deactivate');
  await expect(page.getByRole('alert')).toContainText('The change was not confirmed');
  await expect(page.getByRole('dialog')).toContainText('Active · Responder');
});

for (const theme of ['light', 'dark'] as const) {
  test(`the team screens have no axe violation in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    await server.services.team.updateMember(team.admin, team.colleague.user.id, { active: false });
    const page = await openDevice({ session: team.admin, preferences: { theme } });
    const addressesField = await openInvitationForm(page);
    await addressesField.fill(`pump7@${team.domain} ${team.colleague.user.email} drone1@city`);
    await getButton(page, 'Send 3 invitations').click();
    await expect(page.getByText('On your team but deactivated')).toBeVisible();
    await expectNoAxeViolations(page);
    await getButton(page, 'Close').click();
    await pressDialogButton(page, 'Discard');

    await expect(getMemberRow(page)).toHaveCount(4);
    await expectNoAxeViolations(page);
    await getMemberRow(page, 'pump7').click();
    await expect(getButton(page, 'Deactivate')).toBeVisible();
    await expectNoAxeViolations(page);
  });
}
