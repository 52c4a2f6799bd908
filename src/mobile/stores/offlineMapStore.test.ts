import type { Bounds } from '@reliefmark/domain';
import { expect, it, vi } from 'vitest';
import { createFakeNetwork, createMemoryStorage } from '../../../test/fakes/deviceAdapters';
import { createVirtualClock, flushPromises } from '../../../test/fakes/virtualClock';
import type { TilePack, TilePackManager, TilePackProgress } from '../platform/map';
import { createOfflineMapStore } from './offlineMapStore';

/** Starts a download and reports 60% of its first pack. */
async function startDownload(bounds: Bounds = [-56.3, -34.9, -56.1, -34.8]) {
  const downloads: {
    pack: TilePack;
    onProgress(progress: TilePackProgress): void;
    resolve(): void;
  }[] = [];
  const packIds = new Set<string>();
  const tilePacks: TilePackManager = {
    estimateSizeBytes: () => 0,
    downloadPack: (pack, onProgress, signal) =>
      new Promise((resolve, reject) => {
        packIds.add(pack.id);
        downloads.push({ pack, onProgress, resolve });
        signal.addEventListener('abort', reject);
      }),
    deletePack: async id => void packIds.delete(id),
    listPackIds: async () => [...packIds],
  };
  const adapters = {
    clock: createVirtualClock(),
    ids: { createUuid: () => 'region' },
    network: createFakeNetwork(),
    settings: createMemoryStorage(),
    tilePacks,
  };
  const store = createOfflineMapStore(adapters);
  await store.getState().addRegion({ name: 'Montevideo', bounds });
  downloads[0]!.onProgress({ fraction: 0.6, sizeBytes: 600 });

  async function loadStoredRegions() {
    await flushPromises();
    const restartedStore = createOfflineMapStore(adapters);
    await flushPromises();
    return restartedStore.getState().regions;
  }
  return { ...adapters, store, downloads, packIds, loadStoredRegions };
}

type Download = Awaited<ReturnType<typeof startDownload>>;

it.each([
  ['a cancel', ({ store }: Download) => store.getState().stopDownload('region'), undefined],
  ['a lost connection', ({ network }: Download) => network.setConnectionType('none'), 'failed'],
  ['a stall', ({ clock }: Download) => clock.advanceBy(120_000), 'failed'],
])('after %s a download is incomplete, and resumes', async (_name, interrupt, expectedState) => {
  const download = await startDownload();
  const { store, downloads, loadStoredRegions } = download;
  await interrupt(download);
  expect(await loadStoredRegions()).toMatchObject([{ fraction: 0.6, downloadedAt: null }]);
  expect(store.getState().downloadStates.region).toBe(expectedState);

  store.getState().resumeDownload('region');
  store.getState().resumeDownload('region');
  expect(downloads).toHaveLength(2);
  downloads[1]!.onProgress({ fraction: 0.1, sizeBytes: 100 });
  expect(store.getState().regions[0]!.fraction).toBe(0.6);
  downloads[1]!.onProgress({ fraction: 1, sizeBytes: 1000 });
  downloads[1]!.resolve();
  expect(await loadStoredRegions()).toMatchObject([
    { minZoom: 0, maxZoom: 14, sizeBytes: 1000, downloadedAt: expect.any(String) },
  ]);
  expect(store.getState().downloadStates.region).toBeUndefined();
});

it('keeps the progress of a download whose process was killed', async () => {
  const { loadStoredRegions } = await startDownload();
  expect(await loadStoredRegions()).toMatchObject([{ fraction: 0.6, downloadedAt: null }]);
});

it('marks a region as not downloaded when its tiles are gone', async () => {
  const { downloads, packIds, loadStoredRegions } = await startDownload();
  downloads[0]!.resolve();
  packIds.clear();
  expect(await loadStoredRegions()).toMatchObject([{ fraction: 0, downloadedAt: null }]);
});

it('downloads and deletes a region across the antimeridian as two packs', async () => {
  const { store, downloads, packIds, loadStoredRegions } = await startDownload([
    179, -17, -179, -16,
  ]);
  downloads[0]!.resolve();
  await flushPromises();
  downloads[1]!.onProgress({ fraction: 0.5, sizeBytes: 100 });
  expect(downloads.map(({ pack }) => pack.bounds)).toEqual([
    [179, -17, 180, -16],
    [-180, -17, -179, -16],
  ]);
  expect(store.getState().regions).toMatchObject([{ fraction: 0.75, sizeBytes: 700 }]);

  await store.getState().deleteRegion('region');
  expect(packIds.size).toBe(0);
  expect(await loadStoredRegions()).toEqual([]);
});

it('starts no download for a region that could not be stored', async () => {
  const { store, downloads, settings } = await startDownload();
  vi.spyOn(settings, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await expect(
    store.getState().addRegion({ name: 'Area 1', bounds: [0, 0, 1, 1] }),
  ).rejects.toThrow('ENOSPC');
  expect(store.getState().regions).toHaveLength(1);
  expect(downloads).toHaveLength(1);
});
