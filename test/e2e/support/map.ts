import { expect, type Page } from '@playwright/test';
import type { Coordinates } from '@reliefmark/domain';
import type { GeoJSONSource } from 'maplibre-gl';
import type { MapElement } from '../../../dev/preview/standIns/map/MapLibreRenderer';

/** A pin's head and a cluster are drawn this many pixels above their position. */
const PIN_HEAD_OFFSET = 26;
const STATUS_BY_RANK = ['open', 'in_response', 'closed'];
const SYNC_STATE_BY_RANK = ['synced', 'pending', 'failed'];

/** The topmost map that the user can drag. */
export function getMap(page: Page) {
  return page
    .getByTestId('map')
    .filter({ visible: true, has: page.locator('canvas') })
    .last();
}

/** The features on screen in the layers whose id ends with `layerSuffix`; `x` and `y` are in the page. */
export function listRenderedFeatures(page: Page, layerSuffix: string) {
  return getMap(page).evaluate((element: MapElement, suffix) => {
    const map = element.map!;
    const { left, top } = element.getBoundingClientRect();
    const layers = map.getLayersOrder().filter(id => id.endsWith(suffix));
    return (layers.length > 0 ? map.queryRenderedFeatures({ layers }) : []).map(
      ({ geometry, properties }) => {
        const [lng = 0, lat = 0] = geometry.type === 'Point' ? geometry.coordinates : [];
        const worldOffset = 360 * Math.round((map.getCenter().lng - lng) / 360);
        const { x, y } = map.project([lng + worldOffset, lat]);
        return { properties: { ...properties }, x: left + x, y: top + y };
      },
    );
  }, layerSuffix);
}

/** A feature on a tile boundary is rendered once for each tile. */
async function listMarkers(page: Page, layerSuffix: string) {
  const features = await listRenderedFeatures(page, layerSuffix);
  const unique = new Map(features.map(feature => [JSON.stringify(feature.properties), feature]));
  return [...unique.values()].map(({ properties, x, y }) => ({
    eventId: properties.eventId as string,
    eventCount: properties.eventCount as number,
    image: properties.image as string,
    status: STATUS_BY_RANK[properties.statusRank],
    syncState: SYNC_STATE_BY_RANK[properties.syncRank],
    x,
    y: y - PIN_HEAD_OFFSET,
  }));
}

/** The single pins on screen. `hasBadge` is whether the pending or failed badge is drawn. */
export async function listRenderedPins(page: Page) {
  const pins = await listMarkers(page, 'clustered-pin');
  const badges = await listMarkers(page, 'clustered-pin-badge');
  return pins.map(pin => ({
    ...pin,
    hasBadge: badges.some(({ eventId }) => eventId === pin.eventId),
  }));
}

export function listRenderedClusters(page: Page) {
  return listMarkers(page, 'clustered-cluster');
}

/** The number of events on screen, in pins and in clusters. */
export async function countRenderedEvents(page: Page) {
  const markers = [...(await listRenderedPins(page)), ...(await listRenderedClusters(page))];
  return markers.reduce((sum, { eventCount }) => sum + eventCount, 0);
}

export function hasRenderedStreets(page: Page) {
  return getMap(page).evaluate(({ map }: MapElement) =>
    map!
      .queryRenderedFeatures()
      .some(({ source, layer }) => source === 'basemap' && layer.type === 'line'),
  );
}

/** Leaves only the tiles of downloaded areas. */
export async function clearViewedTiles(page: Page) {
  await page.evaluate(async () => {
    const cacheNames = (await caches.keys()).filter(name => name.endsWith(':viewedTiles'));
    await Promise.all(cacheNames.map(name => caches.delete(name)));
  });
}

export function getMapCenter(page: Page): Promise<Coordinates> {
  return getMap(page).evaluate(({ map }: MapElement) => ({ ...map!.getCenter().wrap() }));
}

export function getMapZoom(page: Page) {
  return getMap(page).evaluate(({ map }: MapElement) => map!.getZoom());
}

export async function waitForMapIdle(page: Page) {
  await expect
    .poll(() => getMap(page).evaluate(({ map }: MapElement) => map!.loaded() && !map!.isMoving()))
    .toBe(true);
}

/** Moves the camera at once, as the result of a gesture. */
export async function panMapTo(page: Page, center: Coordinates, zoom?: number) {
  await getMap(page).evaluate(
    ({ map }: MapElement, camera) =>
      void map!.jumpTo(
        { center: camera.center, zoom: camera.zoom ?? map!.getZoom() },
        { originalEvent: new MouseEvent('mousemove') },
      ),
    { center, zoom },
  );
}

/** Drags from the map's middle by `deltaX` and `deltaY` pixels, and waits for the map to stop. */
export async function dragMap(page: Page, deltaX: number, deltaY: number) {
  await waitForMapIdle(page);
  const box = (await getMap(page).boundingBox())!;
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 4 });
  await page.mouse.up();
  await waitForMapIdle(page);
}

/** Waits until the event's own pin is drawn, and taps it. */
export async function tapPin(page: Page, eventId: string) {
  const findPin = async () => (await listRenderedPins(page)).find(pin => pin.eventId === eventId);
  await expect.poll(findPin).toBeDefined();
  await waitForMapIdle(page);
  const { x, y } = (await findPin())!;
  await page.mouse.click(x, y);
}

/** Returns a function that lists the feature count of each later update of a GeoJSON source. */
export async function recordSourceUpdates(page: Page, sourceId: string) {
  const handle = await getMap(page).evaluateHandle(({ map }: MapElement, id) => {
    const featureCounts: number[] = [];
    const source = map!.getSource<GeoJSONSource>(id)!;
    const setData = source.setData.bind(source);
    source.setData = data => {
      featureCounts.push((data as GeoJSON.FeatureCollection).features.length);
      return setData(data);
    };
    return featureCounts;
  }, sourceId);
  return () => handle.jsonValue();
}
