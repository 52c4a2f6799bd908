import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlatformAdapters } from '../platform/adapters';
import type { TilePackManager } from '../platform/map';
import {
  listRegionPacks,
  REGION_ZOOM_RANGE,
  type TileRegion,
  tileRegionSchema,
} from '../services/map/tileRegions';

const REGIONS_KEY = 'tileRegions';
/** Mapbox retries a dead connection indefinitely and reports no error. */
const STALL_TIMEOUT_MS = 120_000;
/** Progress is stored this many times per download, for a process that is killed during it. */
const CHECKPOINT_COUNT = 20;

/** A region that is neither complete nor listed with one of these was stopped. */
export type DownloadState = 'downloading' | 'failed';

export interface OfflineMapState {
  isLoaded: boolean;
  regions: readonly TileRegion[];
  downloadStates: Readonly<Record<string, DownloadState | undefined>>;
  /** Resolves once the region is stored; its download then runs on. */
  addRegion(area: Pick<TileRegion, 'name' | 'bounds'>): Promise<void>;
  resumeDownload(regionId: string): void;
  /** Keeps the tiles that have arrived. */
  stopDownload(regionId: string): Promise<void>;
  deleteRegion(regionId: string): Promise<void>;
}

export type OfflineMapStore = StoreApi<OfflineMapState>;

export function createOfflineMapStore({
  clock,
  ids,
  network,
  settings,
  tilePacks,
}: Pick<
  PlatformAdapters,
  'clock' | 'ids' | 'network' | 'settings' | 'tilePacks'
>): OfflineMapStore {
  const downloads = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  const store = createStore<OfflineMapState>((set, get) => ({
    isLoaded: false,
    regions: [],
    downloadStates: {},
    async addRegion(area) {
      await loading;
      const id = ids.createUuid();
      const region = {
        ...area,
        ...REGION_ZOOM_RANGE,
        id,
        sizeBytes: 0,
        fraction: 0,
        downloadedAt: null,
      };
      await saveRegions([region, ...get().regions]);
      set({ regions: [region, ...get().regions] });
      get().resumeDownload(id);
    },
    resumeDownload(regionId) {
      const region = findRegion(regionId);
      if (!tilePacks || !region || downloads.has(regionId)) return;
      const controller = new AbortController();
      setDownloadState(regionId, 'downloading');
      const completion = downloadRegion(tilePacks, region, controller)
        .then(
          () => undefined,
          () => 'failed' as const,
        )
        .then(downloadState => {
          downloads.delete(regionId);
          if (get().downloadStates[regionId]) setDownloadState(regionId, downloadState);
          return saveProgress();
        });
      downloads.set(regionId, { controller, completion });
    },
    async stopDownload(regionId) {
      const download = downloads.get(regionId);
      setDownloadState(regionId, undefined);
      download?.controller.abort();
      await download?.completion;
    },
    async deleteRegion(regionId) {
      await get().stopDownload(regionId);
      const region = findRegion(regionId);
      if (!region) return;
      for (const pack of listRegionPacks(region)) await tilePacks?.deletePack(pack.id);
      set({ regions: get().regions.filter(({ id }) => id !== regionId) });
      await saveRegions(get().regions);
    },
  }));

  function findRegion(regionId: string): TileRegion | undefined {
    return store.getState().regions.find(({ id }) => id === regionId);
  }

  function setDownloadState(regionId: string, state: DownloadState | undefined): void {
    store.setState(({ downloadStates }) => ({
      downloadStates: { ...downloadStates, [regionId]: state },
    }));
  }

  function updateRegion(regionId: string, update: Partial<TileRegion>): void {
    store.setState(({ regions }) => ({
      regions: regions.map(region => (region.id === regionId ? { ...region, ...update } : region)),
    }));
  }

  function saveRegions(regions: readonly TileRegion[]): Promise<void> {
    return settings.setItem(REGIONS_KEY, JSON.stringify(regions));
  }

  /** After a failed write the region reads as incomplete at the next start; a resume corrects it. */
  function saveProgress(): Promise<void> {
    return saveRegions(store.getState().regions).catch(() => {});
  }

  async function downloadRegion(
    manager: TilePackManager,
    region: TileRegion,
    controller: AbortController,
  ): Promise<void> {
    const packs = listRegionPacks(region);
    const packSizes: number[] = [];
    const startStallTimer = (): (() => void) =>
      clock.startTimer(() => controller.abort(), STALL_TIMEOUT_MS);
    let cancelStallTimer = startStallTimer();
    let checkpointIndex = 0;

    function recordProgress(fraction: number): void {
      cancelStallTimer();
      cancelStallTimer = startStallTimer();
      // A resumed download counts the stored tiles again from zero.
      if (fraction < region.fraction) return;
      updateRegion(region.id, {
        fraction,
        sizeBytes: packSizes.reduce((sum, size) => sum + size, 0),
      });
      if (Math.floor(fraction * CHECKPOINT_COUNT) <= checkpointIndex) return;
      checkpointIndex = Math.floor(fraction * CHECKPOINT_COUNT);
      void saveProgress();
    }

    try {
      for (const [index, pack] of packs.entries()) {
        await manager.downloadPack(
          pack,
          ({ fraction, sizeBytes }) => {
            packSizes[index] = sizeBytes;
            recordProgress((index + fraction) / packs.length);
          },
          controller.signal,
        );
      }
      updateRegion(region.id, {
        fraction: 1,
        downloadedAt: new Date(clock.getTime()).toISOString(),
      });
    } finally {
      cancelStallTimer();
    }
  }

  async function loadRegions(): Promise<void> {
    const json = await settings.getItem(REGIONS_KEY);
    if (!json || !tilePacks) return;
    const regions = tileRegionSchema.array().parse(JSON.parse(json));
    store.setState({ regions });
    // A restored device backup has the settings but not the tiles.
    const packIds = await tilePacks.listPackIds();
    for (const region of regions) {
      if (!listRegionPacks(region).some(pack => packIds.includes(pack.id))) {
        updateRegion(region.id, { fraction: 0, sizeBytes: 0, downloadedAt: null });
      }
    }
  }

  const finishLoading = (): void => store.setState({ isLoaded: true });
  const loading = loadRegions().then(finishLoading, finishLoading);
  network.subscribe(({ isConnected }) => {
    if (!isConnected) downloads.forEach(({ controller }) => controller.abort());
  });
  return store;
}
