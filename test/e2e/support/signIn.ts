import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../support/testServer';
import { getButton } from './fixtures';

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Six-digit code' });
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await getButton(page, 'Continue').click();
}

/** Waits for the code step, enters the newest code mailed to `email`, and waits for its acceptance. */
export async function submitMailedCode(page: Page, server: TestServer, email: string) {
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(server.getSignInCode(email));
  await expect(getCodeField(page)).toBeHidden();
}

/** Starts on the Sign-in screen. A user's first sign-in ends on the welcome steps. */
export async function signInWithCode(page: Page, server: TestServer, email: string) {
  await submitEmail(page, email);
  await submitMailedCode(page, server, email);
}

export async function skipOnboarding(page: Page) {
  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Add a passkey')).toBeVisible();
  await getButton(page, 'Not now').click();
}
