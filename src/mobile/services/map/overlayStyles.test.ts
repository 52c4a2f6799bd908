import { expression, featureFilter, validate } from '@mapbox/mapbox-gl-style-spec';
import { EVENT_STATUSES, EVENT_TYPES } from '@reliefmark/domain';
import { describe, expect, it } from 'vitest';
import { PIN_IMAGES } from '../../assets/pins';
import { OVERLAY_STYLES } from './overlayStyles';
import { getPinImageName } from './pinImageLayout';
import { EMPTY_COLLECTION } from './shapes';

describe.each(['light', 'dark'] as const)('the %s overlay styles', colorScheme => {
  /** The icons that a feature of the clustered source gets, from left to right. */
  function listIcons(properties: object): string[] {
    const feature = { type: 1, properties };
    const evaluateExpression = (value: unknown) =>
      expression.createExpression(value).value.evaluate({ zoom: 15 }, feature);
    return OVERLAY_STYLES[colorScheme].clustered.layers
      .filter(
        ({ type, filter }) =>
          type === 'symbol' && featureFilter(filter).filter({ zoom: 15 }, feature),
      )
      .map(({ layout }) => ({
        name: evaluateExpression(layout!['icon-image']),
        x: evaluateExpression(layout!['icon-offset'])[0],
      }))
      .sort((first, second) => first.x - second.x)
      .map(icon => icon.name);
  }

  it('validate against the Mapbox style specification', () => {
    const overlays = Object.values(OVERLAY_STYLES[colorScheme]);
    const style = {
      version: 8,
      sources: Object.fromEntries(
        overlays.map(({ id, clusterOptions }) => [
          id,
          { type: 'geojson', data: EMPTY_COLLECTION, ...clusterOptions },
        ]),
      ),
      layers: overlays.flatMap(({ id, layers }) => layers.map(layer => ({ ...layer, source: id }))),
    };
    // The style has no `glyphs`, so a layer with text would be an error.
    expect(validate(JSON.stringify(style))).toEqual([]);
  });

  it.each([2, 10, 51, 907, 12_000, 123_456])(
    'spell the count %i with bundled images',
    eventCount => {
      for (const statusRank of EVENT_STATUSES.keys()) {
        const icons = listIcons({ eventCount, statusRank, syncRank: 0 });
        expect(icons.map(name => name.at(-1)).join('')).toBe(String(eventCount));
        expect(Object.keys(PIN_IMAGES[colorScheme])).toEqual(expect.arrayContaining(icons));
      }
    },
  );

  it.each([1, 60])('badge a marker of %i events that has an unsent one', eventCount => {
    const properties = { eventCount, statusRank: 0, image: 'pin' };
    expect(listIcons({ ...properties, syncRank: 1 })).toContain('badge_pending');
    expect(listIcons({ ...properties, syncRank: 2 })).toContain('badge_failed');
  });

  it('have a pin image for every type and status', () => {
    const names = [...EVENT_TYPES, null].flatMap(type =>
      EVENT_STATUSES.map(status => getPinImageName(type, status)),
    );
    expect(Object.keys(PIN_IMAGES[colorScheme])).toEqual(expect.arrayContaining(names));
  });
});
