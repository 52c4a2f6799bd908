import { gunzipSync } from 'node:zlib';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { createMemoryServer } from '../fakes/memoryServer';
import { buildCreate } from '../support/changeBuilders';
import { bootApp } from './support/bootApp';
import { emitAppState, flushPromises, IS_ANDROID } from './support/nativeEvents';

const { AppState, Networking, RNAsyncStorage, RNBackgroundFetch, RNKeychainManager, SQLite } =
  NativeModules;
const server = createMemoryServer({ getTime: Date.now });
const team = server.createTeam();
let Root;

beforeAll(async () => {
  server.pushChanges(team.colleague, [buildCreate({ address: 'Avenida Millán 3900' })]);
  Networking.handleRequest.mockImplementation(async ({ headers, body, ...request }) =>
    server.handleRequest({
      ...request,
      headers: { Authorization: headers.authorization },
      body: String(headers['content-encoding'] ? gunzipSync(body) : body) || undefined,
    }),
  );

  const { token, user, body } = server.accounts.issueToken(team.admin);
  await RNAsyncStorage.legacy_multiSet([['account', JSON.stringify({ user, body })]]);
  await RNKeychainManager.setGenericPasswordForOptions(
    { service: 'reliefmark.sessionToken' },
    'sessionToken',
    token,
  );

  AppState.getConstants = () => ({ initialAppState: 'background' });
  Root = bootApp();
});

afterAll(async () => {
  await Root().props.runtime.sessions.close();
  await flushPromises();
});

function openApp() {
  emitAppState('active');
  render(<Root />);
}

async function emitNativeEvent(name, payload) {
  await act(async () => DeviceEventEmitter.emit(name, payload));
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

async function chooseOption(label, optionLabel) {
  if (IS_ANDROID) {
    const picker = screen.getAllByLabelText(label).find(element => element.props.items);
    const position = picker.props.items.findIndex(item => item.label === optionLabel);
    await act(async () => fireEvent(picker, 'select', { nativeEvent: { position } }));
  } else {
    await pressControl('combobox', label);
    // A sheet ignores presses for a moment after it opens.
    await waitFor(
      () => {
        const option = screen.queryByRole('radio', { name: optionLabel });
        if (option) fireEvent.press(option);
        expect(option === null).toBe(true);
      },
      { timeout: 20_000 },
    );
  }
}

test('a background wake-up syncs with no screen mounted and with timers paused', async () => {
  const finishedTaskId = new Promise(resolve =>
    RNBackgroundFetch.finish.mockImplementation(resolve),
  );
  const wakeUp = { taskId: 'sync', timeout: false };
  if (IS_ANDROID) AppRegistry.startHeadlessTask(1, 'BackgroundFetch', wakeUp);
  else DeviceEventEmitter.emit('fetch', wakeUp);

  expect(await finishedTaskId).toBe('sync');
  const [database] = SQLite.databases.values();
  expect(database.prepare('SELECT count(*) FROM events').pluck().get()).toBe(1);
  expect(NativeModules.WebSocketModule.connect).not.toHaveBeenCalled();
  expect(NativeModules.RNFusedLocation.startObserving).not.toHaveBeenCalled();
});

test("opens every tab and shows a colleague's event", async () => {
  openApp();

  for (const name of ['Summary', 'Team', 'Settings', 'Events']) await pressControl('tab', name);
  await pressControl('button', /Avenida Millán 3900/);

  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test.each([
  'Offline maps',
  'Sync queue',
  'Notifications',
  'Passkeys',
  'Diagnostics',
  'Data credits',
])('opens %s from Settings', async name => {
  openApp();

  await pressControl('tab', 'Settings');
  await pressControl('button', new RegExp(`^${name}`));

  expect(await screen.findByRole('heading', { name: new RegExp(`^${name}`) })).toBeOnTheScreen();
});

test('records an event offline at the GPS position and sends it when the network returns', async () => {
  openApp();
  await pressControl('button', '+Add');
  await emitNativeEvent('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  await pressControl('radio', 'Landslide');
  await emitNativeEvent('geolocationDidChange', {
    coords: { latitude: -34.9, longitude: -56.1, accuracy: 8 },
    timestamp: Date.now(),
  });
  await chooseOption('Access conditions', 'On foot only');
  await chooseOption('Occupancy type', 'Residential');
  await pressControl('radio', /^4 /);
  await pressControl('button', 'Save');

  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
  expect(server.listEvents(team.body.id)).toHaveLength(1);

  await emitNativeEvent('netInfo.networkStatusDidChange', { type: 'cellular', isConnected: true });

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(server.listEvents(team.body.id)).toContainEqual(
    expect.objectContaining({
      type: 'landslide',
      severity: 4,
      lat: -34.9,
      lng: -56.1,
      gpsAccuracyM: 8,
    }),
  );
});
