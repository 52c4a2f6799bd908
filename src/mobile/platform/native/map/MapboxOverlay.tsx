import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { HITBOX_SIZE, type MapLayer, type MapOverlay, type MapPress } from '../../map';

const LAYER_COMPONENTS = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};
/** The library reads `hitbox` in physical pixels on Android, and in points on iOS. */
const NATIVE_HITBOX_SIZE = HITBOX_SIZE * (Platform.OS === 'android' ? PixelRatio.get() : 1);
const HITBOX = { width: NATIVE_HITBOX_SIZE, height: NATIVE_HITBOX_SIZE };

/** `ShapeSource` passes `sourceID` to its children. */
const OverlayLayer = memo(function OverlayLayer({
  layer: { id, type, filter, layout, paint },
  ...layerProps
}: {
  layer: MapLayer;
  layerIndex: number | undefined;
  sourceID?: string;
}): ReactNode {
  const Layer = LAYER_COMPONENTS[type] as typeof CircleLayer;
  // The library takes layout and paint properties in one object, with names in camel case.
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(.)/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
  return (
    <Layer
      {...layerProps}
      id={id}
      filter={filter as ComponentProps<typeof Layer>['filter']}
      style={style}
    />
  );
});

/** Memoised, because each render of a `ShapeSource` serialises its data. */
export const MapboxOverlay = memo(function MapboxOverlay({
  id,
  data,
  layers,
  clusterOptions,
  isBelowBasemap,
  isPressable,
  onPress,
}: MapOverlay & { onPress(press: MapPress): void }): ReactNode {
  return (
    <ShapeSource
      id={id}
      shape={data}
      cluster={clusterOptions?.cluster}
      clusterRadius={clusterOptions?.clusterRadius}
      clusterMaxZoomLevel={clusterOptions?.clusterMaxZoom}
      clusterProperties={clusterOptions?.clusterProperties}
      maxZoomLevel={clusterOptions?.maxzoom}
      hitbox={HITBOX}
      onPress={
        isPressable
          ? ({ features, coordinates }) =>
              onPress({
                features,
                coordinates: { lat: coordinates.latitude, lng: coordinates.longitude },
              })
          : undefined
      }
    >
      {layers.map(layer => (
        <OverlayLayer key={layer.id} layer={layer} layerIndex={isBelowBasemap ? 1 : undefined} />
      ))}
    </ShapeSource>
  );
});
