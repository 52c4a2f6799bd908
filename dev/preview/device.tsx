import { createRoot } from 'react-dom/client';
import { App } from '../../src/mobile/App';
import { createRuntime } from '../../src/mobile/services/runtime';
import { createDeviceControlStore, type DeviceControlStore, getStorageKey } from './deviceControls';
import { createBrowserAdapters } from './standIns/browserAdapters';

const LOCK_TIMEOUT_MS = 3000;

declare global {
  interface Window {
    /** For the end-to-end tests and the browser console. */
    deviceControls: DeviceControlStore;
  }
}

const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device') || 'phone-1';
const root = createRoot(document.querySelector('main')!);
const controls = createDeviceControlStore(deviceName);
window.deviceControls = controls;

const lockTimeout = setTimeout(() => {
  root.render(
    <p style={{ margin: 'auto', padding: 24, textAlign: 'center' }}>
      The device “{deviceName}” is open in another tab. Close that tab, and it starts here.
    </p>,
  );
}, LOCK_TIMEOUT_MS);

// A device's SQLite files admit one tab. The lock is held until this page closes.
void navigator.locks.request(getStorageKey(deviceName, 'tab'), () => {
  clearTimeout(lockTimeout);
  const serverUrl = location.origin;
  const usesBrowserGps = parameters.get('gps') === 'browser';
  const runtime = createRuntime(
    createBrowserAdapters({ deviceName, controls, serverUrl, usesBrowserGps }),
    { serverUrl },
  );
  document.documentElement.lang = runtime.i18n.language;
  runtime.i18n.on('languageChanged', language => (document.documentElement.lang = language));
  root.render(<App runtime={runtime} />);
  return new Promise(() => {});
});
