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
import { getCodeField, signInWithCode, submitEmail, submitMailedCode } from './support/signIn';

async function addVirtualAuthenticator(page: Page) {
  const client = await page.context().newCDPSession(page);
  await client.send('WebAuthn.enable');
  const { authenticatorId } = await client.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return { client, authenticatorId };
}

async function openPasskeys(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Passkeys/).click();
}

async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await pressDialogButton(page, 'Sign out');
}

test('a passkey registered at the first sign-in replaces the code at the next', async ({
  openDevice,
  server,
  team,
}) => {
  const email = `pump7@${team.domain}`;
  await server.services.team.inviteUser(team.admin, { email, role: 'responder' });
  const page = await openDevice({ preparePage: addVirtualAuthenticator });
  await signInWithCode(page, server, email);
  await getButton(page, 'Not now').click();
  await getButton(page, 'Add a passkey').click();
  await expectSynced(page);
  await signOut(page);

  const previousCode = server.getSignInCode(email);
  await submitEmail(page, email);
  await expectSynced(page);
  expect(server.getSignInCode(email)).toBe(previousCode);
  await openPasskeys(page);
  await expect(page.getByText(/^Last used /)).toBeVisible();
});

for (const theme of ['light', 'dark'] as const) {
  test(`a rejected or missing passkey falls back to a code, with no axe violation in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    const { email } = team.responder.user;
    const page = await openDevice({ session: team.responder, preferences: { theme } });
    const { client, authenticatorId } = await addVirtualAuthenticator(page);
    await openPasskeys(page);
    await getButton(page, 'Add a passkey').click();
    await expect(page.getByText('Not used yet')).toBeVisible();
    await expectNoAxeViolations(page);
    await getButton(page, 'Back').click();
    await signOut(page);

    await client.send('WebAuthn.setResponseOverrideBits', {
      authenticatorId,
      isBogusSignature: true,
    });
    await submitEmail(page, email);
    await expect(page.getByRole('alert')).toContainText('The passkey was not accepted');
    await expectNoAxeViolations(page);

    // The browser reports a missing credential as a cancelled prompt.
    await client.send('WebAuthn.clearCredentials', { authenticatorId });
    await getButton(page, 'Use passkey').click();
    await expect(page.getByRole('alert')).toBeHidden();
    await getButton(page, 'Use a code instead').click();
    await submitMailedCode(page, server, email);
    await expectSynced(page);
  });
}

test('a phone holds one passkey, and after its removal sign-in asks for a code', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    controls: { isAirplaneMode: true },
    preparePage: addVirtualAuthenticator,
  });
  await openPasskeys(page);
  await expect(page.getByText('Your passkeys could not be loaded')).toBeVisible();
  await setControls(page, { isAirplaneMode: false });
  await expect(page.getByText('No passkeys yet')).toBeVisible();

  await getButton(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await getButton(page, 'Add a passkey').click();
  await expect(page.getByRole('alert')).toContainText('This phone already has a passkey');

  await getButton(page, 'Remove passkey').click();
  await pressDialogButton(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, 'Back').click();
  await signOut(page);
  await submitEmail(page, team.responder.user.email);
  await expect(getCodeField(page)).toBeVisible();
});

test('a phone without passkey support gets a code although the user has a passkey', async ({
  openDevice,
  server,
  team,
}) => {
  const firstPage = await openDevice({
    session: team.responder,
    preparePage: addVirtualAuthenticator,
  });
  await openPasskeys(firstPage);
  await getButton(firstPage, 'Add a passkey').click();
  await expect(firstPage.getByText('Not used yet')).toBeVisible();

  const page = await openDevice({
    preparePage: blankPage => blankPage.addInitScript('delete window.PublicKeyCredential'),
  });
  await signInWithCode(page, server, team.responder.user.email);
  await openPasskeys(page);
  await expect(page.getByText('This phone cannot use passkeys')).toBeVisible();
  await expect(getButton(page, 'Remove passkey')).toBeVisible();
  await expect(getButton(page, 'Add a passkey')).toBeHidden();
});
