import type { Page } from '@playwright/test';
import { PLATFORM_ADMIN_EMAIL } from '../../dev/testLogins';
import { buildAccreditationRequest, type TestServer } from '../support/testServer';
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
import { signInWithCode, skipOnboarding, submitMailedCode } from './support/signIn';

function createPendingBody(server: TestServer, overrides = {}) {
  return server.services.accreditation.submitRequest(buildAccreditationRequest(overrides), 'en');
}

/** Tests share a server, so each searches for its own domain, which has one match. */
async function openBody(page: Page, domain: string, statusLabel: string) {
  await page.getByRole('searchbox').fill(domain);
  await page.getByRole('checkbox', { name: `1 ${statusLabel}`, exact: true }).click();
  await getButton(page, /^Miguelete Civil Defence/).click();
}

async function confirmDecision(page: Page, label: string) {
  await getButton(page, label).click();
  await pressDialogButton(page, label);
}

test('acceptance 2: after approval the contact signs in as the body admin', async ({
  openDevice,
  server,
}) => {
  const body = await createPendingBody(server);
  const reviewerPage = await openDevice({ session: await server.signInPlatformAdmin() });
  await expect(reviewerPage.getByRole('tab')).toHaveText(['Review', 'Settings']);
  await openBody(reviewerPage, body.allowedDomains[0], 'Pending');
  await expect(reviewerPage.getByText(body.justification)).toBeVisible();
  await confirmDecision(reviewerPage, 'Approve');
  await expect(reviewerPage.getByRole('checkbox')).toHaveText([
    '0Pending',
    '1Approved',
    '0Rejected',
    '0Suspended',
  ]);

  const contactPage = await openDevice();
  await signInWithCode(contactPage, server, body.contactEmail);
  await skipOnboarding(contactPage);
  await openTab(contactPage, 'Team');
  await expect(getButton(contactPage, /\(you\)/)).toContainText('Active · Administrator');
  await getButton(contactPage, 'Invite people').click();
  await expect(contactPage.getByLabel('Email addresses')).toBeVisible();
});

test('acceptance 11: suspension signs a user out with a message, until reinstatement', async ({
  openDevice,
  server,
  team,
}) => {
  const memberPage = await openDevice({ session: team.responder });
  await expectSynced(memberPage);
  const reviewerPage = await openDevice({ session: await server.signInPlatformAdmin() });
  await openBody(reviewerPage, team.domain, 'Approved');
  await confirmDecision(reviewerPage, 'Suspend');

  await expect(memberPage.getByText('You were signed out')).toBeVisible();
  await expect(memberPage.getByText('Your organisation was suspended')).toBeVisible();
  await expect(memberPage.getByLabel('Work email')).toHaveValue(team.responder.user.email);

  await openBody(reviewerPage, team.domain, 'Suspended');
  await confirmDecision(reviewerPage, 'Reinstate');
  await expect(reviewerPage.getByRole('checkbox', { name: '1 Approved' })).toBeVisible();
  await signInWithCode(memberPage, server, team.responder.user.email);
  await expectSynced(memberPage);
});

test('a rejection needs a reason, which survives a failed request and reaches the contact', async ({
  openDevice,
  server,
}) => {
  const reason = 'Send the request from an address of the municipality.';
  const body = await createPendingBody(server);
  const page = await openDevice({ session: await server.signInPlatformAdmin() });
  await openBody(page, body.allowedDomains[0], 'Pending');
  await confirmDecision(page, 'Reject');
  await expect(page.getByRole('alert')).toContainText('Give a reason');

  await page.getByLabel('Reason for rejection').fill(reason);
  await setControls(page, { isAirplaneMode: true });
  await pressDialogButton(page, 'Reject');
  await expect(page.getByRole('alert')).toContainText('The server did not answer');
  await pressDialogButton(page, 'Close');
  await pressDialogButton(page, 'Keep editing');
  await setControls(page, { isAirplaneMode: false });
  await pressDialogButton(page, 'Reject');

  await openBody(page, body.allowedDomains[0], 'Rejected');
  await expect(page.getByText(reason)).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
  await expect.poll(() => server.mailer.listMessages(body.contactEmail)[0]?.text).toContain(reason);
});

test('a refused decision names its cause and shows the current status', async ({
  openDevice,
  server,
  team,
}) => {
  const body = await createPendingBody(server, { contactEmail: team.responder.user.email });
  const page = await openDevice({ session: await server.signInPlatformAdmin() });
  await openBody(page, body.allowedDomains[0], 'Pending');
  await confirmDecision(page, 'Approve');
  await expect(page.getByRole('alert')).toContainText('the contact email already has an account');

  await getButton(page, 'Approve').click();
  await server.services.accreditation.applyDecision(body.id, 'reject', 'Duplicate request.');
  await pressDialogButton(page, 'Approve');
  await expect(page.getByRole('alert')).toContainText('status had already changed');
  await expect(page.getByText('Duplicate request.')).toBeVisible();
});

test('the list recovers from a server failure and from a revoked token', async ({
  openDevice,
  server,
}) => {
  const session = await server.signInPlatformAdmin();
  const page = await openDevice({ session, controls: { serverFailure: 'unavailable' } });
  await expect(page.getByText('The organisations could not be loaded')).toBeVisible();
  await setControls(page, { serverFailure: 'none' });
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('searchbox')).toBeVisible();

  await server.sendRequest('POST', '/auth/sign-out', { token: session.token });
  const body = await createPendingBody(server);
  await getButton(page, 'Refresh').click();
  await getButton(page, /^Your sign-in has expired/).click();
  await getButton(page, 'Continue').click();
  await submitMailedCode(page, server, PLATFORM_ADMIN_EMAIL);
  await openBody(page, body.allowedDomains[0], 'Pending');
  await expect(getButton(page, 'Approve')).toBeVisible();
});

for (const theme of ['light', 'dark'] as const) {
  test(`doubtful domains are pointed out, with no axe violation in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    const contactDomain = `${theme}-contact.example`;
    await createPendingBody(server, {
      contactEmail: `desk@${contactDomain}`,
      allowedDomains: [team.domain, 'gmail.com'],
    });
    const page = await openDevice({
      session: await server.signInPlatformAdmin(),
      preferences: { theme },
    });
    await page.getByRole('searchbox').fill(contactDomain);
    await expect(getButton(page, /\d warnings/)).toBeVisible();
    await expectNoAxeViolations(page);

    await openBody(page, contactDomain, 'Pending');
    await expect(page.getByText('gmail.com is a public mail service')).toBeVisible();
    await expect(page.getByText(`Another organisation also lists ${team.domain}`)).toBeVisible();
    await expect(page.getByText('The contact is outside the allowed domains')).toBeVisible();
    await expectNoAxeViolations(page);
    await getButton(page, 'Approve').click();
    await expect(page.getByRole('dialog')).toContainText('gmail.com is a public mail service');
    await pressDialogButton(page, 'Cancel');
    await getButton(page, 'Reject').click();
    await expect(page.getByLabel('Reason for rejection')).toBeVisible();
    await expectNoAxeViolations(page);
  });
}
