import type { Coordinates } from '@reliefmark/domain';

const UNITS_PER_DEGREE = 1e7;
const UNKNOWN_POSITION = 2 ** 31 - 1;

export interface NodePositions {
  /** Ignores a node whose id was not requested. */
  setPosition(id: number, lat: number, lng: number): void;
  getPosition(id: number): Coordinates | undefined;
}

/** Positions for the requested node ids, at 16 bytes each. A `Map` would not fit a country. */
export function createNodePositions(idBatches: Float64Array[]): NodePositions {
  const ids = new Float64Array(idBatches.reduce((total, batch) => total + batch.length, 0));
  let offset = 0;
  for (const batch of idBatches) {
    ids.set(batch, offset);
    offset += batch.length;
  }
  ids.sort();
  const latitudes = new Int32Array(ids.length).fill(UNKNOWN_POSITION);
  const longitudes = new Int32Array(ids.length);

  function findIndex(id: number): number | undefined {
    let low = 0;
    let high = ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return ids[low] === id ? low : undefined;
  }

  return {
    setPosition(id, lat, lng) {
      const index = findIndex(id);
      if (index === undefined) return;
      latitudes[index] = Math.round(lat * UNITS_PER_DEGREE);
      longitudes[index] = Math.round(lng * UNITS_PER_DEGREE);
    },
    getPosition(id) {
      const index = findIndex(id);
      if (index === undefined || latitudes[index] === UNKNOWN_POSITION) return undefined;
      return {
        lat: latitudes[index]! / UNITS_PER_DEGREE,
        lng: longitudes[index]! / UNITS_PER_DEGREE,
      };
    },
  };
}
