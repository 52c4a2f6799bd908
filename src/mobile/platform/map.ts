import type { Bounds, Coordinates } from '@reliefmark/domain';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;

/** North is always up. At zoom `z` the world is `512 * 2 ** z` points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export type StyleExpression = [operator: string, ...operands: unknown[]];

/** A layer of the Mapbox style specification, without its `source`. */
export interface MapLayer {
  id: string;
  type: 'circle' | 'fill' | 'line' | 'symbol';
  filter?: StyleExpression;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

/** The clustering members of a GeoJSON source in the style specification. */
export interface ClusterOptions {
  cluster: true;
  clusterRadius: number;
  clusterMaxZoom: number;
  clusterProperties: Record<string, [reduce: StyleExpression, map: StyleExpression]>;
  maxzoom: number;
}

/** A GeoJSON source and its layers. Only `data` may change while a renderer is mounted. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: readonly MapLayer[];
  clusterOptions?: ClusterOptions;
  /** Draws between the style's background and its tiles. */
  isBelowBasemap?: boolean;
  isPressable?: boolean;
}

/** Bundled images by name. Metro resolves an image to a number, and other bundlers to a URL. */
export type MapImages = Readonly<Record<string, number | string>>;

/** The side of the square around a press in which features are hit, in points. */
export const HITBOX_SIZE = 24;

export interface MapPress {
  coordinates: Coordinates;
  /** The features that were hit in the topmost pressable overlay that has any. */
  features: Feature[];
}

export interface MapRendererHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

/** Longitudes in callbacks are not wrapped. */
export interface MapRendererProps {
  ref: Ref<MapRendererHandle>;
  /** The accessible name. */
  label: string;
  /** Read at mount, like `colorScheme`, `images` and `isInteractive`. */
  initialCamera: MapCamera;
  colorScheme: 'light' | 'dark';
  images: MapImages;
  isInteractive: boolean;
  /** In drawing order, from the bottom up. */
  overlays: readonly MapOverlay[];
  /** The covered height at the bottom edge; the logo and the attribution stay above it. */
  bottomInset: number;
  /** Called for every frame of a movement. */
  onCameraChange(camera: MapCamera, isGesture: boolean): void;
  onBasemapChange(isMissing: boolean): void;
  onPress?(press: MapPress): void;
  onLongPress?(coordinates: Coordinates): void;
}

export type MapRenderer = ComponentType<MapRendererProps>;

export interface TilePack {
  id: string;
  /** Never crosses the antimeridian. */
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface TilePackProgress {
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
}

export interface TilePackManager {
  /** 0 if `bounds` has no tiles. `quotaUsage` counts the Mapbox storage units that it touches. */
  estimateSizeBytes(bounds: Bounds, quotaUsage: number): number;
  /**
   * Starts or resumes a download, and resolves when it is complete. It rejects after a failure or
   * an abort, and keeps the tiles that have arrived.
   */
  downloadPack(
    pack: TilePack,
    onProgress: (progress: TilePackProgress) => void,
    signal: AbortSignal,
  ): Promise<void>;
  deletePack(id: string): Promise<void>;
  listPackIds(): Promise<string[]>;
}

/** Both members are null in a build that has no Mapbox access token. */
export interface MapAdapters {
  MapRenderer: MapRenderer | null;
  tilePacks: TilePackManager | null;
}
