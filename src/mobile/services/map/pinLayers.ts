import { EVENT_STATUSES } from '@reliefmark/domain';
import {
  type ClusterOptions,
  type MapLayer,
  MAX_ZOOM,
  type StyleExpression,
} from '../../platform/map';
import type { ColorPair, ThemeColors } from '../../theme/palette';
import { type PinProperties, SYNC_RANKS } from './pinData';
import {
  DIGIT_ADVANCE,
  getBadgeImageName,
  getDigitImagePrefix,
  PIN_HEAD_OFFSET,
  PIN_HEAD_RADIUS,
  PIN_IMAGE_SCALE,
  PIN_TIP_MARGIN,
} from './pinImageLayout';

/** A cluster's radius in points for a count of 1 digit, 2 digits and so on. */
const CLUSTER_RADII = [19, 22, 24, 26, 30, 34];
const CLUSTER_HALO_WIDTH = 7;
const SELECTED_PIN_SCALE = 1.3;

const getProperty = (name: keyof PinProperties): StyleExpression => ['get', name];
const EVENT_COUNT = getProperty('eventCount');
const IS_PIN: StyleExpression = ['==', EVENT_COUNT, 1];
const IS_CLUSTER: StyleExpression = ['>', EVENT_COUNT, 1];

const CLUSTER_REDUCERS = {
  eventCount: '+',
  statusRank: 'min',
  syncRank: 'max',
  west: 'min',
  south: 'min',
  east: 'max',
  north: 'max',
} satisfies Partial<Record<keyof PinProperties, string>>;

export const CLUSTER_OPTIONS: ClusterOptions = {
  cluster: true,
  clusterRadius: 60,
  // Events that share a position keep their count at every zoom.
  clusterMaxZoom: MAX_ZOOM,
  maxzoom: MAX_ZOOM + 1,
  clusterProperties: Object.fromEntries(
    Object.entries(CLUSTER_REDUCERS).map(([name, operator]) => [
      name,
      [
        [operator, ['accumulated'], ['get', name]],
        ['get', name],
      ],
    ]),
  ),
};

function selectByDigitCount(
  getValue: (radius: number, digitCount: number) => unknown,
): StyleExpression {
  const [firstValue, ...values] = CLUSTER_RADII.map((radius, index) => getValue(radius, index + 1));
  return [
    'step',
    EVENT_COUNT,
    firstValue,
    ...values.flatMap((value, index) => [10 ** (index + 1), value]),
  ];
}

function selectByStatus(
  colors: ThemeColors,
  getValue: (statusColors: ColorPair) => string,
): StyleExpression {
  const [firstValue, ...values] = EVENT_STATUSES.map(status => getValue(colors.status[status]));
  return [
    'step',
    getProperty('statusRank'),
    firstValue,
    ...values.flatMap((value, index) => [index + 1, value]),
  ];
}

/** Converts points to image pixels, in which `icon-offset` is measured. */
function createIconOffset(x: number, y: number): StyleExpression {
  return ['literal', [x * PIN_IMAGE_SCALE, y * PIN_IMAGE_SCALE]];
}

function createIconLayer(
  id: string,
  filter: StyleExpression,
  layout: MapLayer['layout'],
  scale = 1,
): MapLayer {
  return {
    id,
    type: 'symbol',
    filter,
    layout: {
      'icon-size': scale / PIN_IMAGE_SCALE,
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      ...layout,
    },
  };
}

function getBadgeOffset(radius: number): StyleExpression {
  const distance = Math.round(radius * 0.8);
  return createIconOffset(distance, -PIN_HEAD_OFFSET - distance);
}

function createBadgeLayer(
  id: string,
  filter: StyleExpression,
  offset: StyleExpression,
  scale = 1,
): MapLayer {
  const syncRank = getProperty('syncRank');
  const image = [
    'step',
    syncRank,
    getBadgeImageName('pending'),
    SYNC_RANKS.failed,
    getBadgeImageName('failed'),
  ];
  return createIconLayer(
    id,
    ['all', filter, ['>', syncRank, SYNC_RANKS.synced]],
    { 'icon-image': image, 'icon-offset': offset },
    scale,
  );
}

export function createPinLayers(sourceId: string, scale = 1): MapLayer[] {
  const layout = {
    'icon-image': getProperty('image'),
    'icon-anchor': 'bottom',
    'icon-offset': createIconOffset(0, PIN_TIP_MARGIN),
    // The most urgent pin is drawn last.
    'symbol-sort-key': ['-', 0, getProperty('statusRank')],
  };
  return [
    createIconLayer(`${sourceId}-pin`, IS_PIN, layout, scale),
    createBadgeLayer(`${sourceId}-pin-badge`, IS_PIN, getBadgeOffset(PIN_HEAD_RADIUS), scale),
  ];
}

export function createSelectionLayers(sourceId: string, colors: ThemeColors): MapLayer[] {
  const ring: MapLayer = {
    id: `${sourceId}-ring`,
    type: 'circle',
    paint: {
      'circle-color': colors.primary.fill,
      'circle-radius': PIN_HEAD_RADIUS * SELECTED_PIN_SCALE + 3.5,
      'circle-translate': [0, -PIN_HEAD_OFFSET * SELECTED_PIN_SCALE],
    },
  };
  return [ring, ...createPinLayers(sourceId, SELECTED_PIN_SCALE)];
}

/**
 * Counts are drawn from bundled images, one layer for each decimal place: text needs glyphs from
 * the network, and a missing glyph range hides the whole source.
 */
function createCountLayers(sourceId: string, colors: ThemeColors): MapLayer[] {
  const imagePrefix = selectByStatus(colors, ({ label }) => getDigitImagePrefix(label));
  return CLUSTER_RADII.map((_, exponent) => {
    const digit = ['%', ['floor', ['/', EVENT_COUNT, 10 ** exponent]], 10];
    return createIconLayer(
      `${sourceId}-digit-${exponent}`,
      ['>=', EVENT_COUNT, Math.max(2, 10 ** exponent)],
      {
        'icon-image': ['concat', imagePrefix, ['to-string', digit]],
        'icon-offset': selectByDigitCount((_radius, digitCount) =>
          createIconOffset(((digitCount - 1) / 2 - exponent) * DIGIT_ADVANCE, -PIN_HEAD_OFFSET),
        ),
      },
    );
  });
}

export function createClusterLayers(
  sourceId: string,
  colors: ThemeColors,
  outlineColor: string,
): MapLayer[] {
  const createCircleLayer = (name: string, paint: MapLayer['paint']): MapLayer => ({
    id: `${sourceId}-${name}`,
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      'circle-color': selectByStatus(colors, ({ fill }) => fill),
      // Level with the pin heads, so that the device dot does not cover the count.
      'circle-translate': [0, -PIN_HEAD_OFFSET],
      ...paint,
    },
  });
  return [
    createCircleLayer('halo', {
      'circle-radius': selectByDigitCount(radius => radius + CLUSTER_HALO_WIDTH),
      'circle-opacity': 0.28,
    }),
    createCircleLayer('cluster', {
      'circle-radius': selectByDigitCount(radius => radius),
      'circle-stroke-color': outlineColor,
      'circle-stroke-width': 2,
    }),
    ...createCountLayers(sourceId, colors),
    createBadgeLayer(`${sourceId}-cluster-badge`, IS_CLUSTER, selectByDigitCount(getBadgeOffset)),
  ];
}
