import type { Page } from '@playwright/test';
import { decodeJwt, SignJWT } from 'jose';
import { DEV_ENVIRONMENT } from '../../dev/server/environment';
import { fillRequiredFields, saveEvent, waitForServerEvent } from './support/eventForm';
import {
  expect,
  expectNoAxeViolations,
  expectSynced,
  getButton,
  getSyncBadge,
  setControls,
  test,
} from './support/fixtures';
import { signInWithCode, submitMailedCode } from './support/signIn';

function createExpiredToken(token: string) {
  return new SignJWT(decodeJwt(token))
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt('31 days ago')
    .setExpirationTime('1 day ago')
    .sign(Buffer.from(DEV_ENVIRONMENT.JWT_SECRET));
}

async function recordUnsentEvent(page: Page) {
  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await saveEvent(page);
  await expect(getSyncBadge(page)).toHaveAccessibleName('1 pending');
}

test('with an expired token recording goes on, and the event is sent after a new sign-in', async ({
  openDevice,
  server,
  team,
}) => {
  const token = await createExpiredToken(team.responder.token);
  const page = await openDevice({ session: { ...team.responder, token } });
  await getButton(page, /^Sign in again to sync/).click();
  await getButton(page, 'Back to recording').click();
  await recordUnsentEvent(page);

  await getButton(page, /^Sign in again to sync/).click();
  await getButton(page, 'Continue').click();
  await submitMailedCode(page, server, team.responder.user.email);
  await expectSynced(page);
  expect((await waitForServerEvent(server, team)).authorId).toBe(team.responder.user.id);
});

for (const theme of ['light', 'dark'] as const) {
  test(`a revoked token asks for a new sign-in, with no axe violation in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    const page = await openDevice({ session: team.responder, preferences: { theme } });
    await expectSynced(page);
    await server.sendRequest('POST', '/auth/sign-out', { token: team.responder.token });
    await getButton(page, /^Sign in again to sync/).click();
    await expect(page.getByText('Your work is safe on this phone')).toBeVisible();
    await expectNoAxeViolations(page);

    await getButton(page, 'Continue').click();
    await submitMailedCode(page, server, team.responder.user.email);
    await expectSynced(page);
    await expect(getButton(page, /^Sign in again to sync/)).toBeHidden();
  });
}

test('a forced sign-out says that unsent work is kept, and the next sign-in sends it', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder, controls: { isAirplaneMode: true } });
  await recordUnsentEvent(page);
  await server.services.accreditation.applyDecision(team.body.id, 'suspend');
  await setControls(page, { isAirplaneMode: false });
  await expect(page.getByText('1 unsent change is kept on this phone')).toBeVisible();
  await expectNoAxeViolations(page);

  await server.services.accreditation.applyDecision(team.body.id, 'approve');
  await signInWithCode(page, server, team.responder.user.email);
  expect((await waitForServerEvent(server, team)).type).toBe('flood');
});
