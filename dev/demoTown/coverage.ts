import type { Bounds } from '@reliefmark/domain';

export const BASEMAP_MIN_ZOOM = 7;
/** Holds full detail, because offline packs stop at this zoom. */
export const BASEMAP_MAX_ZOOM = 14;
/** The extent of the source tiles, rounded inwards. */
export const BASEMAP_BOUNDS: Bounds = [-56.33789, -34.95799, -55.98633, -34.81381];
