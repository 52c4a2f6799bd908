// Writes the README's picture from the preview that `npm run dev` serves.
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';
import { findSignInCode, TEST_LOGINS } from './testLogins';

const PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT || 5173}`;
const OUTPUT_PATH = fileURLToPath(new URL('../docs/screens.png', import.meta.url));
const VIEWPORT = { width: 390, height: 844 };
const GAP = 24;
/** Lets tiles, labels and transitions finish drawing. */
const SETTLE_DELAY_MS = 4000;

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function signIn(page: Page): Promise<void> {
  const { email } = TEST_LOGINS.find(login => login.role === 'body_admin')!;
  await page.goto(`${PREVIEW_URL}/device.html`);
  await page.getByLabel('Work email').fill(email);
  await pressButton(page, 'Continue');
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.waitFor();
  const inbox = await page.request.get(`${PREVIEW_URL}/dev/mail`, { params: { to: email } });
  await codeField.fill(findSignInCode(await inbox.json())!);
  await pressButton(page, 'Not now');
}

async function captureScreens(page: Page): Promise<Buffer[]> {
  async function captureScreen(): Promise<Buffer> {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    return page.screenshot();
  }

  const map = await captureScreen();
  await page.getByRole('tab', { name: 'Summary' }).click();
  const summary = await captureScreen();
  await page.getByRole('tab', { name: 'Events' }).click();
  const list = await captureScreen();
  await page.getByTestId('event-row').filter({ hasText: 'In response' }).first().click();
  const detail = await captureScreen();
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Map' }).click();
  await pressButton(page, '+Add');
  await page.getByRole('radio', { name: 'Flood' }).click();
  await page.getByRole('combobox', { name: 'Access conditions' }).selectOption('on_foot_only');
  await page.getByRole('combobox', { name: 'Occupancy type' }).selectOption('residential');
  await page.getByRole('radio', { name: /^4 / }).click();
  return [map, await captureScreen(), list, detail, summary];
}

const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const page = await browser.newPage({ viewport: VIEWPORT, locale: 'en-GB' });
  page.setDefaultTimeout(120_000);
  await signIn(page);
  const screens = await captureScreens(page);

  const sheet = await browser.newPage({
    viewport: {
      width: screens.length * (VIEWPORT.width + GAP) + GAP,
      height: VIEWPORT.height + 2 * GAP,
    },
  });
  const images = screens.map(
    png => `<img style="border-radius:24px" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="display:flex;gap:${GAP}px;margin:${GAP}px;background:#e2e8f0">${images.join('')}`,
  );
  await sheet.screenshot({ path: OUTPUT_PATH });
} finally {
  await browser.close();
}
