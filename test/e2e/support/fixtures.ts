import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type { TestServer, TestTeam } from '../../support/testServer';
import {
  createDevicePage,
  type DeviceOptions,
  getDeviceUrl,
  startPreviewServer,
} from './previewDevice';

export { expect };
export { getControls, sendCommand, setControls } from './previewDevice';

/** Chromium itself logs these for an HTTP error status, software WebGL and a cancelled socket. */
const BROWSER_MESSAGES =
  /Failed to load resource|GL Driver Message|software WebGL|WebSocket is closed before/;

interface TestFixtures {
  team: TestTeam;
  /** Opens the app on a new device. The test fails if the page logs an error or a warning. */
  openDevice(
    options?: DeviceOptions & { preparePage?(page: Page): Promise<unknown> },
  ): Promise<Page>;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provide) => {
      const server = await startPreviewServer(process.env.PREVIEW_DIRECTORY!);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  team: async ({ server }, provide) => provide(await server.createTeam()),

  openDevice: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    const consoleProblems: string[] = [];
    await provide(async ({ preparePage, ...options } = {}) => {
      const page = await createDevicePage(browser, server, options);
      pages.push(page);
      page.on('pageerror', error => consoleProblems.push(String(error.stack)));
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !BROWSER_MESSAGES.test(message.text())
        ) {
          consoleProblems.push(message.text());
        }
      });
      await preparePage?.(page);
      await page.goto(getDeviceUrl(server));
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(consoleProblems).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** The sync badge of the focused tab. Its accessible name is the state, such as `1 pending`. */
export function getSyncBadge(page: Page) {
  return page.getByRole('button').and(page.getByTestId('sync-badge'));
}

export async function expectSynced(page: Page) {
  await expect(getSyncBadge(page)).toHaveAccessibleName('Synced');
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function pressDialogButton(page: Page, name: string) {
  await page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
}

export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => ({ id, nodes: nodes.map(node => node.html.slice(0, 200)) })),
  ).toEqual([]);
}
