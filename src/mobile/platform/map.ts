import type { Bounds, Coordinates } from '@reliefmark/domain';
import type { ComponentType } from 'react';

export interface MapRendererProps {
  initialCamera: { center: Coordinates; zoom: number };
}

export type MapRenderer = ComponentType<MapRendererProps>;

export interface TileRegion {
  id: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  sizeBytes: number;
  downloadedAt: string;
}

export interface TilePackManager {
  deletePack(id: string): Promise<void>;
}

export interface MapAdapters {
  MapRenderer: MapRenderer;
  tilePacks: TilePackManager;
}
