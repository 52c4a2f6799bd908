import type { MapLayer, MapOverlay } from '../../platform/map';
import { MAP_COLORS } from '../../theme/mapPalette';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../../theme/palette';
import {
  CLUSTER_OPTIONS,
  createClusterLayers,
  createPinLayers,
  createSelectionLayers,
} from './pinLayers';

export type OverlayName =
  'grid' | 'areas' | 'accuracy' | 'clustered' | 'unclustered' | 'selection' | 'device';

function createAreaLayers(sourceId: string, color: unknown): MapLayer[] {
  return [
    { id: `${sourceId}-fill`, type: 'fill', paint: { 'fill-color': color, 'fill-opacity': 0.15 } },
    {
      id: `${sourceId}-outline`,
      type: 'line',
      paint: { 'line-color': color, 'line-opacity': 0.6, 'line-width': 1 },
    },
  ];
}

function createOverlayStyles(
  colors: ThemeColors,
  mapColors: typeof MAP_COLORS.light,
): Record<OverlayName, Omit<MapOverlay, 'data'>> {
  const deviceColor = ['case', ['get', 'isStale'], colors.controlBorder, mapColors.device];
  return {
    grid: {
      id: 'grid',
      isBelowBasemap: true,
      layers: [
        { id: 'grid-line', type: 'line', paint: { 'line-color': mapColors.grid, 'line-width': 1 } },
      ],
    },
    areas: { id: 'areas', layers: createAreaLayers('areas', colors.text.success) },
    accuracy: { id: 'accuracy', layers: createAreaLayers('accuracy', deviceColor) },
    // Mapbox cannot switch clustering on an existing source, so each mode has its own.
    clustered: {
      id: 'clustered',
      isPressable: true,
      clusterOptions: CLUSTER_OPTIONS,
      layers: [
        ...createClusterLayers('clustered', colors, mapColors.outline),
        ...createPinLayers('clustered'),
      ],
    },
    unclustered: { id: 'unclustered', isPressable: true, layers: createPinLayers('unclustered') },
    selection: { id: 'selection', layers: createSelectionLayers('selection', colors) },
    device: {
      id: 'device',
      layers: [
        {
          id: 'device-shadow',
          type: 'circle',
          paint: {
            'circle-color': mapColors.shadow,
            'circle-radius': 14,
            'circle-blur': 0.6,
            'circle-opacity': 0.4,
          },
        },
        {
          id: 'device-dot',
          type: 'circle',
          paint: {
            'circle-color': deviceColor,
            'circle-radius': 7,
            'circle-stroke-color': mapColors.outline,
            'circle-stroke-width': 3,
          },
        },
      ],
    },
  };
}

/** The sources and layers that every renderer draws, by colour scheme, from the bottom up. */
export const OVERLAY_STYLES = {
  light: createOverlayStyles(LIGHT_COLORS, MAP_COLORS.light),
  dark: createOverlayStyles(DARK_COLORS, MAP_COLORS.dark),
};
