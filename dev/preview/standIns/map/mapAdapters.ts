import type { NetworkMonitor } from '../../../../src/mobile/platform/adapters';
import type { MapAdapters } from '../../../../src/mobile/platform/map';

export function createBrowserMapAdapters(
  _deviceName: string,
  _network: NetworkMonitor,
): MapAdapters {
  return { MapRenderer: () => null, tilePacks: { deletePack: async () => {} } };
}
