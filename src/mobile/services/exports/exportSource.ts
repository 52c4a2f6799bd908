import type { TFunction } from 'i18next';
import type { DeviceDatabase } from '../../database/deviceDatabase';
import type { LocalEvent } from '../../database/events';
import { splitChunks } from '../../database/statements';
import type { EventFilter, FilterContext } from '../eventQuery/eventFilter';

const BATCH_SIZE = 900;

/** Everything that an export is built from. */
export interface ExportSource extends FilterContext {
  events: readonly LocalEvent[];
  /** The filter that selected `events`. */
  filter: EventFilter;
  database: Pick<DeviceDatabase, 'read'>;
  bodyName: string;
  lastSyncAt: string | null;
  locale: string;
  t: TFunction;
  getMemberName(userId: string): string;
}

/** Six decimals are about 10 cm, the precision that RFC 7946 section 11.2 suggests. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/** Yields to the event loop before each batch, so that a large export does not freeze the screen. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitChunks(items, BATCH_SIZE)) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    results.push(await mapBatch(batch));
  }
  return results;
}
