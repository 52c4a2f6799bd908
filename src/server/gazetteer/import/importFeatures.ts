import type { Database } from '../../models/database';
import { runImportTransaction } from '../../models/gazetteer.model';
import type { GazetteerFeature } from '../feature';
import { getFeatureCellId, splitFeature } from '../grid';
import { appendToMultimap } from '../multimap';
import { createCellWriter } from './cellWriter';
import { ImportError } from './importError';

export const MAX_BUFFERED_FEATURES = 250_000;

// In code points. With separators, the three stay within an event's MAX_ADDRESS_LENGTH.
const MAX_STREET_LENGTH = 160;
const MAX_HOUSE_NUMBER_LENGTH = 30;
const MAX_LOCALITY_LENGTH = 100;

export interface ImportSummary {
  addressCount: number;
  streetSegmentCount: number;
  /** Records with no street name or no position. */
  skippedCount: number;
}

function normalizeText(text: string | undefined, maxLength: number): string {
  const line = (text ?? '')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim()
    .normalize();
  if (line.length <= maxLength) return line;
  const codePoints = [...line];
  return codePoints.length <= maxLength ? line : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Address lists write 0, 0 for an unknown position. */
function hasPosition({ lat, lng }: GazetteerFeature): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Stores the features in one transaction: lookups see all of them, or after an error none. */
export function importFeatures(
  database: Database,
  featureBatches: AsyncIterable<GazetteerFeature[]> | Iterable<GazetteerFeature[]>,
): Promise<ImportSummary> {
  return runImportTransaction(database, async (transaction, importId) => {
    const writer = createCellWriter(transaction, importId);
    const summary: ImportSummary = { addressCount: 0, streetSegmentCount: 0, skippedCount: 0 };
    const featuresByCellId = new Map<number, GazetteerFeature[]>();
    let bufferedCount = 0;

    for await (const batch of featureBatches) {
      for (const { lat, lng, end, street, houseNumber, locality } of batch) {
        const feature = {
          lat,
          lng,
          end,
          street: normalizeText(street, MAX_STREET_LENGTH),
          houseNumber: normalizeText(houseNumber, MAX_HOUSE_NUMBER_LENGTH),
          locality: normalizeText(locality, MAX_LOCALITY_LENGTH),
        };
        if (!feature.street || !hasPosition(feature)) {
          summary.skippedCount += 1;
          continue;
        }
        for (const piece of splitFeature(feature)) {
          appendToMultimap(featuresByCellId, getFeatureCellId(piece), piece);
          summary[piece.houseNumber ? 'addressCount' : 'streetSegmentCount'] += 1;
          bufferedCount += 1;
        }
      }
      if (bufferedCount >= MAX_BUFFERED_FEATURES) {
        await writer.writeCells(featuresByCellId);
        featuresByCellId.clear();
        bufferedCount = 0;
      }
    }
    if (summary.addressCount + summary.streetSegmentCount === 0) {
      throw new ImportError('the file has no record with both a street name and a position');
    }
    await writer.writeCells(featuresByCellId);
    await writer.removeEarlierEditions();
    return summary;
  });
}
