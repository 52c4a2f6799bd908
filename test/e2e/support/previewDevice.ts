import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Session } from '@reliefmark/domain';
import { ensureDemoTiles } from '../../../dev/demoTown/tiles';
import {
  type DeviceCommand,
  type DeviceControls,
  getStorageKey,
} from '../../../dev/preview/deviceControls';
import type { Preferences } from '../../../src/mobile/services/preferences';
import { findFreePort } from '../../support/freePort';
import { startTestServer, type TestServer } from '../../support/testServer';

const DEVICE_NAME = 'phone-1';

export interface DeviceOptions extends BrowserContextOptions {
  /** Starts the app signed in. */
  session?: Session;
  controls?: Partial<DeviceControls>;
  preferences?: Partial<Preferences>;
  /** Further entries of the settings storage. */
  settings?: Record<string, string>;
}

/** The real server, serving the built preview and the demo tiles from its own origin. */
export async function startPreviewServer(previewDirectory: string): Promise<TestServer> {
  const port = await findFreePort();
  return startTestServer({
    environment: { PORT: String(port), PUBLIC_URL: `http://localhost:${port}` },
    preview: { previewDirectory, tileDirectory: await ensureDemoTiles() },
  });
}

/** WebAuthn accepts `localhost` as a relying party, but not `127.0.0.1`. */
export function getDeviceUrl(server: Pick<TestServer, 'port'>): string {
  return `http://localhost:${server.port}/device.html?device=${DEVICE_NAME}`;
}

/** A blank page in a browser context of its own, with the device's storage prepared. */
export async function createDevicePage(
  browser: Browser,
  server: Pick<TestServer, 'port'>,
  { session, controls = {}, preferences = {}, settings = {}, ...contextOptions }: DeviceOptions,
): Promise<Page> {
  const entries = {
    controls: JSON.stringify({ state: controls, version: 0 }),
    'settings:preferences': JSON.stringify({
      hasSeenOfflineMapOffer: Boolean(session),
      ...preferences,
    }),
    ...Object.fromEntries(
      Object.entries(settings).map(([key, value]) => [`settings:${key}`, value]),
    ),
    ...(session && {
      'settings:account': JSON.stringify({ user: session.user, body: session.body }),
      'secure:sessionToken': session.token,
    }),
  };
  const localStorage = Object.entries(entries).map(([key, value]) => ({
    name: getStorageKey(DEVICE_NAME, key),
    value,
  }));
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    storageState: {
      cookies: [],
      origins: [{ origin: new URL(getDeviceUrl(server)).origin, localStorage }],
    },
    ...contextOptions,
  });
  return context.newPage();
}

export async function setControls(page: Page, controls: Partial<DeviceControls>): Promise<void> {
  await page.evaluate(update => window.deviceControls.setState(update), controls);
}

export function getControls(page: Page): Promise<DeviceControls> {
  return page.evaluate(() => window.deviceControls.getState());
}

export async function sendCommand(page: Page, command: DeviceCommand): Promise<void> {
  await page.evaluate(
    ({ channelName, message }) => new BroadcastChannel(channelName).postMessage(message),
    { channelName: getStorageKey(DEVICE_NAME, 'commands'), message: command },
  );
}
