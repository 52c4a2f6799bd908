import { offlineManager } from '@rnmapbox/maps';
import type { TilePack, TilePackManager, TilePackProgress } from '../../map';
import { STYLE_URL } from './useStyleFallback';

// The library does not expose the SDK's size estimate, so these are assumed figures: the style,
// its fonts and the low zooms, and then each storage unit.
const ESTIMATED_BASE_BYTES = 40e6;
const ESTIMATED_UNIT_BYTES = 2e6;

/** The members that both platforms send. The library's own status type does not match them. */
interface PackStatus {
  completedResourceCount?: number;
  completedResourceSize?: number;
  requiredResourceCount?: number;
}

/** 0 of 0 resources, which the SDK calls complete, counts as not started. */
function toProgress({
  completedResourceCount = 0,
  completedResourceSize = 0,
  requiredResourceCount,
}: PackStatus): TilePackProgress {
  return {
    fraction: requiredResourceCount ? completedResourceCount / requiredResourceCount : 0,
    sizeBytes: completedResourceSize,
  };
}

async function downloadPack(
  { id: name, bounds: [west, south, east, north], minZoom, maxZoom }: TilePack,
  onProgress: (progress: TilePackProgress) => void,
  signal: AbortSignal,
): Promise<void> {
  const storedPack = await offlineManager.getPack(name);
  if (storedPack) {
    // A complete pack sends no event. `status()` breaks `pause()`, so it is read only before a start.
    const progress = toProgress(await storedPack.status().catch(() => ({})));
    if (progress.fraction === 1) return onProgress(progress);
  }

  let finish: (error?: Error) => void;
  const outcome = new Promise<Error | undefined>(resolve => (finish = resolve));
  const handleAbort = (): void => finish(new Error(`download of pack ${name} was aborted`));
  const handleError = (_pack: unknown, { message }: { message: string }): void =>
    finish(new Error(`download of pack ${name} failed: ${message}`));
  const subscribe = (): Promise<void> =>
    offlineManager.subscribe(name, handleProgress, handleError);

  function handleProgress(_pack: unknown, status: PackStatus): void {
    const progress = toProgress(status);
    onProgress(progress);
    if (progress.fraction === 1) finish();
    // The library drops the listeners after a status of 0 of 0 resources.
    else if (!status.requiredResourceCount) void Promise.resolve().then(subscribe);
  }

  signal.addEventListener('abort', handleAbort);
  try {
    if (signal.aborted) {
      handleAbort();
    } else if (storedPack) {
      await subscribe();
      await storedPack.resume();
    } else {
      await offlineManager.createPack(
        {
          name,
          styleURL: STYLE_URL,
          bounds: [
            [east, north],
            [west, south],
          ],
          minZoom,
          maxZoom,
        },
        handleProgress,
        handleError,
      );
    }
    const error = await outcome;
    if (!error) return;
    // Android rejects the pause of a download that is not running.
    await (await offlineManager.getPack(name))?.pause().catch(() => {});
    throw error;
  } finally {
    signal.removeEventListener('abort', handleAbort);
    offlineManager.unsubscribe(name);
  }
}

/** Every call waits for `tokenSetup`, because the native tile store reads the token only once. */
export function createMapboxTilePacks(tokenSetup: Promise<unknown>): TilePackManager {
  return {
    estimateSizeBytes: (_bounds, quotaUsage) =>
      ESTIMATED_BASE_BYTES + quotaUsage * ESTIMATED_UNIT_BYTES,
    downloadPack: (...parameters) => tokenSetup.then(() => downloadPack(...parameters)),
    async deletePack(id) {
      await tokenSetup;
      await offlineManager.deletePack(id);
    },
    async listPackIds() {
      await tokenSetup;
      return (await offlineManager.getPacks()).map(pack => pack.name);
    },
  };
}
