import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { type BasemapColors, DARK_COLORS, LIGHT_COLORS } from './basemapColors';

export { BASEMAP_BOUNDS, BASEMAP_MAX_ZOOM, BASEMAP_MIN_ZOOM } from '../demoTown/coverage';

// With no `glyphs` URL MapLibre draws local fonts, and reads weight and slant from the first name.
const FONT_FAMILIES = ['Roboto', 'Helvetica Neue', 'Segoe UI', 'Arial'];
const ITALIC_FONT = ['Roboto Italic', ...FONT_FAMILIES];
const BOLD_FONT = ['Roboto Bold', ...FONT_FAMILIES];

function matchKind<Value extends string | number>(
  valuesByKind: Record<string, Value>,
  fallback: Value,
): ExpressionSpecification {
  const cases = Object.entries(valuesByKind).flat();
  return ['match', ['get', 'kind'], ...cases, fallback] as unknown as ExpressionSpecification;
}

function interpolateByZoom(
  valuesByZoom: Record<number, number | ExpressionSpecification>,
): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops] as ExpressionSpecification;
}

function createRoadWidth(casingWidth: number): ExpressionSpecification {
  const matchWidth = (widths: number[], casingScale: number): ExpressionSpecification => {
    const [primary = 0, secondary = 0, tertiary = 0, street = 0, service = 0] = widths.map(
      width => width + casingWidth * casingScale,
    );
    return matchKind({ primary, secondary, tertiary, street }, service);
  };
  return interpolateByZoom({
    8: matchWidth([0.7, 0.4, 0.2], 0.3),
    12: matchWidth([2.4, 1.8, 1.3, 0.6], 0.45),
    14: matchWidth([6, 5, 3.8, 2.6, 1], 0.8),
    16: matchWidth([13, 11.5, 9.5, 7.5, 3.5], 1),
    20: matchWidth([110, 96, 80, 66, 32], 2),
  });
}

function createShapeLayers(source: string, colors: BasemapColors): LayerSpecification[] {
  const selectLayer = (
    sourceLayer: string,
    id = sourceLayer,
  ): { id: string; source: string; 'source-layer': string } => ({
    id: `basemap-${id}`,
    source,
    'source-layer': sourceLayer,
  });
  const createRoadLayer = (
    id: string,
    casingWidth: number,
    color: ExpressionSpecification,
  ): LayerSpecification => ({
    ...selectLayer('road', id),
    type: 'line',
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': matchKind({ primary: 2, secondary: 1 }, 0),
    },
    paint: { 'line-color': color, 'line-width': createRoadWidth(casingWidth) },
  });
  const { pitch, sand, facility, industrial, primary, secondary } = colors;

  return [
    {
      ...selectLayer('land'),
      type: 'fill',
      paint: { 'fill-color': colors.land, 'fill-antialias': false },
    },
    { ...selectLayer('sea'), type: 'fill', paint: { 'fill-color': colors.water } },
    {
      ...selectLayer('landuse'),
      type: 'fill',
      layout: { 'fill-sort-key': matchKind({ pitch: 2, park: 1 }, 0) },
      paint: { 'fill-color': matchKind({ pitch, sand, facility, industrial }, colors.park) },
    },
    { ...selectLayer('water'), type: 'fill', paint: { 'fill-color': colors.water } },
    {
      ...selectLayer('waterway'),
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.water,
        'line-width': interpolateByZoom({
          9: matchKind({ river: 1 }, 0.3),
          14: matchKind({ river: 8 }, 1.6),
          16: matchKind({ river: 21 }, 4),
          20: matchKind({ river: 180 }, 30),
        }),
      },
    },
    {
      ...selectLayer('building'),
      type: 'fill',
      paint: { 'fill-color': colors.building, 'fill-outline-color': colors.buildingOutline },
    },
    {
      ...selectLayer('path'),
      type: 'line',
      minzoom: 14.5,
      paint: {
        'line-color': colors.path,
        'line-dasharray': [2, 2],
        'line-width': interpolateByZoom({ 14: 0.7, 20: 4 }),
      },
    },
    {
      ...selectLayer('railway'),
      type: 'line',
      paint: { 'line-color': colors.railway, 'line-width': interpolateByZoom({ 11: 0.7, 20: 7 }) },
    },
    createRoadLayer(
      'road-casing',
      2,
      matchKind(
        { primary: colors.primaryCasing, secondary: colors.secondaryCasing },
        colors.streetCasing,
      ),
    ),
    createRoadLayer('road', 0, matchKind({ primary, secondary }, colors.street)),
  ];
}

interface LabelStyle extends Pick<
  SymbolLayerSpecification,
  'id' | 'layout' | 'minzoom' | 'maxzoom'
> {
  sourceLayer: string;
  kinds: string[];
  color: keyof BasemapColors;
}

const STREET_LABEL_LAYOUT: LabelStyle['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': 320,
  'text-max-angle': 30,
  'text-padding': 4,
  'text-letter-spacing': 0.02,
  'text-size': interpolateByZoom({ 13: 10.5, 16: 12, 19: 15 }),
};
const AREA_LABEL_LAYOUT: LabelStyle['layout'] = {
  'text-size': 11,
  'text-max-width': 8,
  'text-padding': 12,
};

/** A later label wins a collision with an earlier one. */
const LABEL_STYLES: LabelStyle[] = [
  {
    id: 'park',
    sourceLayer: 'landuse',
    kinds: ['park'],
    color: 'parkLabel',
    minzoom: 15.5,
    layout: { ...AREA_LABEL_LAYOUT, 'text-font': ITALIC_FONT, 'text-padding': 40 },
  },
  {
    id: 'facility-point',
    sourceLayer: 'facility',
    kinds: ['point'],
    color: 'facilityLabel',
    minzoom: 15.5,
    layout: AREA_LABEL_LAYOUT,
  },
  {
    id: 'facility',
    sourceLayer: 'landuse',
    kinds: ['facility'],
    color: 'facilityLabel',
    minzoom: 15,
    layout: AREA_LABEL_LAYOUT,
  },
  {
    id: 'street',
    sourceLayer: 'road',
    kinds: ['tertiary', 'street', 'service'],
    color: 'streetLabel',
    minzoom: 13.8,
    layout: STREET_LABEL_LAYOUT,
  },
  {
    id: 'main-road',
    sourceLayer: 'road',
    kinds: ['primary', 'secondary'],
    color: 'streetLabel',
    minzoom: 12.5,
    layout: STREET_LABEL_LAYOUT,
  },
  {
    id: 'waterway',
    sourceLayer: 'waterway',
    kinds: ['river', 'stream'],
    color: 'waterLabel',
    minzoom: 12.5,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 200,
      'text-font': ITALIC_FONT,
      'text-letter-spacing': 0.05,
      'text-size': interpolateByZoom({ 13: 11.5, 18: 15 }),
    },
  },
  {
    id: 'neighbourhood',
    sourceLayer: 'place',
    kinds: ['suburb', 'neighbourhood'],
    color: 'placeLabel',
    minzoom: 11,
    maxzoom: 16.5,
    layout: {
      'text-font': BOLD_FONT,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
      'text-max-width': 7,
      'text-padding': 8,
      'text-size': interpolateByZoom({ 11: 9.5, 15: 12.5 }),
    },
  },
  {
    id: 'city',
    sourceLayer: 'place',
    kinds: ['city'],
    color: 'streetLabel',
    maxzoom: 11.5,
    layout: { 'text-font': BOLD_FONT, 'text-size': 14 },
  },
];

/** The street map, bottom layer first. It has no background: each tile holds its own land. */
export function createBasemapLayers(
  sourceId: string,
  colorScheme: 'light' | 'dark',
): LayerSpecification[] {
  const colors = colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const labelLayers = LABEL_STYLES.map(
    ({ id, sourceLayer, kinds, color, layout, ...zoomRange }): LayerSpecification => ({
      id: `basemap-${id}-label`,
      type: 'symbol',
      source: sourceId,
      'source-layer': sourceLayer,
      ...zoomRange,
      filter: ['in', ['get', 'kind'], ['literal', kinds]],
      layout: { 'text-field': ['get', 'name'], 'text-font': FONT_FAMILIES, ...layout },
      paint: {
        'text-color': colors[color],
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.3,
      },
    }),
  );
  return [...createShapeLayers(sourceId, colors), ...labelLayers];
}
