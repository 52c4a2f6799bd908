import '@rnmapbox/maps/setup-jest';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { flushPromises } from '../../../../../test/native/support/nativeEvents';
import { createMapboxTilePacks } from './tilePacks';

const { RNMBXOfflineModule } = NativeModules;
const tilePacks = createMapboxTilePacks(Promise.resolve());
const [createPack, getPackStatus, pausePack, resumePack, deletePack] = [
  'createPack',
  'getPackStatus',
  'pausePackDownload',
  'resumePackDownload',
  'deletePack',
].map(name => jest.spyOn(RNMBXOfflineModule, name));

async function startDownload(id: string) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const outcome = tilePacks
    .downloadPack(
      { id, bounds: [-56.3, -34.9, -56.1, -34.8], minZoom: 0, maxZoom: 14 },
      onProgress,
      controller.signal,
    )
    .then(
      () => 'complete',
      error => error.message,
    );
  await flushPromises();
  return { controller, onProgress, outcome };
}

async function emitProgress(
  name: string,
  completedResourceCount: number,
  requiredResourceCount: number,
) {
  const state = completedResourceCount === requiredResourceCount ? 'Complete' : 'Active';
  const completedResourceSize = completedResourceCount * 100;
  DeviceEventEmitter.emit('Progress', {
    payload: { name, state, completedResourceCount, completedResourceSize, requiredResourceCount },
  });
  await flushPromises();
}

it('downloads a pack, and does not take 0 of 0 resources for completion', async () => {
  const { onProgress, outcome } = await startDownload('new');
  const [options] = createPack.mock.lastCall;
  expect(options).toMatchObject({ name: 'new', minZoom: 0, maxZoom: 14 });
  expect(JSON.parse(options.bounds).features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [-56.1, -34.8],
    [-56.3, -34.9],
  ]);

  await emitProgress('new', 0, 0);
  await emitProgress('new', 6, 10);
  await emitProgress('new', 10, 10);
  expect(await outcome).toBe('complete');
  expect(onProgress.mock.calls.flat()).toEqual([
    { fraction: 0, sizeBytes: 0 },
    { fraction: 0.6, sizeBytes: 600 },
    { fraction: 1, sizeBytes: 1000 },
  ]);
  expect(await tilePacks.listPackIds()).toContain('new');
  await tilePacks.deletePack('new');
  expect(deletePack).toHaveBeenCalledWith('new');
});

it('pauses an aborted download, and resumes it without creating the pack again', async () => {
  const first = await startDownload('paused');
  first.controller.abort();
  expect(await first.outcome).toContain('aborted');
  expect(pausePack).toHaveBeenCalledWith('paused');

  const second = await startDownload('paused');
  await emitProgress('paused', 10, 10);
  expect(await second.outcome).toBe('complete');
  expect(resumePack).toHaveBeenCalledWith('paused');
  expect(createPack).toHaveBeenCalledTimes(1);
});

it('rejects after a native error, and completes a pack that turns out to be whole', async () => {
  const first = await startDownload('failed');
  DeviceEventEmitter.emit('Error', { payload: { name: 'failed', message: 'connection reset' } });
  expect(await first.outcome).toContain('connection reset');

  getPackStatus.mockResolvedValueOnce({ completedResourceCount: 10, requiredResourceCount: 10 });
  expect(await (await startDownload('failed')).outcome).toBe('complete');
  expect(resumePack).not.toHaveBeenCalled();
});
