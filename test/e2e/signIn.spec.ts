import type { Route } from '@playwright/test';
import { buildAccreditationRequest } from '../support/testServer';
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
import {
  getCodeField,
  signInWithCode,
  skipOnboarding,
  submitEmail,
  submitMailedCode,
} from './support/signIn';

test('an email with capitals and a trailing space signs in with a pasted code', async ({
  openDevice,
  server,
  team,
}) => {
  const { email } = team.responder.user;
  const page = await openDevice();
  await submitEmail(page, `${email.toUpperCase()} `);
  await expect(getCodeField(page)).toBeFocused();
  await getCodeField(page).fill(`Valid for 10 minutes: ${server.getSignInCode(email)}.`);

  await expectSynced(page);
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('a repeated press sends one code and verifies it once', async ({
  openDevice,
  server,
  team,
}) => {
  const { email } = team.responder.user;
  const page = await openDevice();
  const heldRoutes: Route[] = [];
  await page.route(/auth\/(start|code)/, route => heldRoutes.push(route));

  await submitEmail(page, email);
  await page.getByLabel('Work email').press('Enter');
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).pressSequentially(server.getSignInCode(email));
  await getCodeField(page).press('Enter');
  await expect.poll(() => heldRoutes.length).toBe(2);
  await heldRoutes[1].continue();

  await expectSynced(page);
  expect(heldRoutes).toHaveLength(2);
});

test('each refusal has its own message', async ({ openDevice, server, team }) => {
  const pendingRequest = buildAccreditationRequest();
  await server.services.accreditation.submitRequest(pendingRequest, 'en');
  const suspendedTeam = await server.createTeam();
  await server.services.accreditation.applyDecision(suspendedTeam.body.id, 'suspend');
  await server.services.team.updateMember(team.admin, team.responder.user.id, { active: false });
  const page = await openDevice();

  for (const [email, expectedMessage] of [
    ['responder', 'Enter a full email address'],
    [`unknown@${team.domain}`, 'Not registered by an accredited body'],
    [team.responder.user.email, 'Your account is deactivated'],
    [pendingRequest.contactEmail, 'Your organisation is not approved'],
    [suspendedTeam.responder.user.email, 'Your organisation is suspended'],
  ]) {
    await submitEmail(page, email);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(page.getByLabel('Work email')).toHaveValue(email);
  }
});

test('an unreachable or slow server gets a retry message and keeps the email', async ({
  openDevice,
  team,
}) => {
  const { email } = team.responder.user;
  const page = await openDevice({ preparePage: blankPage => blankPage.clock.install() });

  for (const controls of [
    { isAirplaneMode: true },
    { isAirplaneMode: false, serverFailure: 'captive_portal' },
    { serverFailure: 'no_response' },
  ] as const) {
    await setControls(page, controls);
    await page.getByLabel('Work email').clear();
    await expect(page.getByText('The server did not answer')).toBeHidden();
    await submitEmail(page, email);
    if (controls.serverFailure === 'no_response') {
      await expect(getButton(page, 'Continue')).toHaveAttribute('aria-busy', 'true');
      await page.clock.fastForward('01:00');
    }
    await expect(page.getByRole('alert')).toContainText('The server did not answer');
    await expect(page.getByLabel('Work email')).toHaveValue(email);
  }

  await setControls(page, { serverFailure: 'none' });
  await getButton(page, 'Continue').click();
  await expect(getCodeField(page)).toBeVisible();
});

test('a failed mail gets a retry message and keeps the email', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice();
  const { sendMail } = server.mailer;
  server.mailer.sendMail = () => Promise.reject(new Error('SMTP connection refused'));
  try {
    await submitEmail(page, team.responder.user.email);
    await expect(page.getByRole('alert')).toContainText(/The code could not be sent.*Try again/);
  } finally {
    server.mailer.sendMail = sendMail;
  }
  await getButton(page, 'Continue').click();
  await expect(getCodeField(page)).toBeVisible();
});

test('a wrong code is cleared, and a resent code is kept through a lost connection', async ({
  openDevice,
  server,
  team,
}) => {
  const { email } = team.responder.user;
  const page = await openDevice();
  await submitEmail(page, email);
  await getCodeField(page).fill('123');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('The code has six digits.');

  await getCodeField(page).fill(server.getSignInCode(email) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await expect(getCodeField(page)).toHaveValue('');

  await getButton(page, 'Resend code').click();
  await expect(getButton(page, /^Resend in \d+ s$/)).toBeDisabled();
  await setControls(page, { isAirplaneMode: true });
  await getCodeField(page).fill(server.getSignInCode(email));
  await expect(page.getByRole('alert')).toContainText('The server did not answer');

  await setControls(page, { isAirplaneMode: false });
  await getButton(page, 'Sign in').click();
  await expectSynced(page);
});

test('the latest code can still be entered once the limit on new codes is reached', async ({
  openDevice,
  server,
  team,
}) => {
  const { email } = team.responder.user;
  for (let count = 0; count < 4; count++) {
    await server.sendRequest('POST', '/auth/start', { body: { email } });
  }
  const page = await openDevice();
  await submitEmail(page, email);
  await getButton(page, 'Use another email').click();
  await expect(page.getByLabel('Work email')).toHaveValue(email);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText(/Too many tries. Try again in \d+ min/);

  await getButton(page, 'I already have a code').click();
  await submitMailedCode(page, server, email);
  await expectSynced(page);
});

test('both welcome steps can be skipped, and do not return', async ({
  openDevice,
  server,
  team,
}) => {
  const email = `pump7@${team.domain}`;
  await server.services.team.inviteUser(team.admin, { email, role: 'responder' });
  const page = await openDevice();
  await signInWithCode(page, server, email);
  await skipOnboarding(page);
  await expectSynced(page);
  await page.reload();
  await expectSynced(page);
});

for (const theme of ['light', 'dark'] as const) {
  test(`the first sign-in stores a call sign, with no axe violation in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    const email = `pump7@${team.domain}`;
    await server.services.team.inviteUser(team.admin, { email, role: 'responder' });
    const page = await openDevice({ preferences: { theme } });
    await submitEmail(page, `unknown@${team.domain}`);
    await expect(page.getByRole('alert')).toBeVisible();
    await expectNoAxeViolations(page);
    await submitEmail(page, email);
    await expect(getCodeField(page)).toBeVisible();
    await expectNoAxeViolations(page);
    await submitMailedCode(page, server, email);

    await page.getByLabel('Name or call sign').fill(' Pump  crew 7 ');
    await setControls(page, { isAirplaneMode: true });
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('alert')).toContainText('The server did not answer');
    await expectNoAxeViolations(page);
    await getButton(page, 'Not now').click();
    await pressDialogButton(page, 'Keep editing');
    await setControls(page, { isAirplaneMode: false });
    await getButton(page, 'Continue').click();

    await expect(getButton(page, 'Add a passkey')).toBeVisible();
    await expectNoAxeViolations(page);
    expect(await server.services.team.listMembers(team.admin)).toContainEqual(
      expect.objectContaining({ email, displayName: 'Pump crew 7' }),
    );
  });
}

test('a change of language translates the refusal on screen and keeps the email', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await submitEmail(page, 'unknown@city.example');
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'English').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('alert')).toContainText('No está registrado');
  await expect(page.getByLabel('Correo de trabajo')).toHaveValue('unknown@city.example');
});
