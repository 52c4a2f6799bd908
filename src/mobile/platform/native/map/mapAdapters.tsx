import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ReactNode, useEffect, useState } from 'react';
import type { MapAdapters, MapRendererProps } from '../../map';
import { MapboxRenderer } from './MapboxRenderer';
import { createMapboxTilePacks } from './tilePacks';

/** Without `accessToken` nothing may call the SDK, which throws on Android. */
export function createMapboxAdapters(accessToken: string | null): MapAdapters {
  if (!accessToken) return { MapRenderer: null, tilePacks: null };
  // Android applies the token asynchronously.
  const tokenSetup = Promise.resolve(setAccessToken(accessToken));
  let isConfigured = false;

  function MapRenderer(props: MapRendererProps): ReactNode {
    const [isReady, setIsReady] = useState(isConfigured);
    useEffect(() => {
      void tokenSetup.then(() => {
        // On Android this call constructs a map view, so a background wake-up must not make it.
        if (!isConfigured) setTelemetryEnabled(false);
        isConfigured = true;
        setIsReady(true);
      });
    }, []);
    return isReady ? <MapboxRenderer {...props} accessToken={accessToken!} /> : null;
  }

  return { MapRenderer, tilePacks: createMapboxTilePacks(tokenSetup) };
}
