import { useEffect, useState } from 'react';

const STYLE_PATH = 'mapbox/streets-v12';
/** The one style of the map and of its offline packs. */
export const STYLE_URL = `mapbox://styles/${STYLE_PATH}`;

const FIRST_LOAD_TIMEOUT_MS = 4000;
const RETRY_LOAD_TIMEOUT_MS = 20_000;
const PROBE_INTERVAL_MS = 15_000;

interface StyleFallback {
  isFallback: boolean;
  /** Whether the style in use, Mapbox's or the fallback, has loaded. */
  isLoaded: boolean;
  handleStyleLoad(): void;
  handleLoadingError(): void;
}

/**
 * Mapbox draws nothing, pins included, until a style has loaded. This switches to a local style
 * when Mapbox's is neither cached nor reachable, and back once a request for it succeeds.
 */
export function useStyleFallback(accessToken: string): StyleFallback {
  const [{ isFallback, isLoaded, timeoutMs }, setState] = useState({
    isFallback: false,
    isLoaded: false,
    timeoutMs: FIRST_LOAD_TIMEOUT_MS,
  });

  useEffect(() => {
    if (isFallback || isLoaded) return undefined;
    const timer = setTimeout(() => setState(state => ({ ...state, isFallback: true })), timeoutMs);
    return () => clearTimeout(timer);
  }, [isFallback, isLoaded, timeoutMs]);

  useEffect(() => {
    if (!isFallback) return undefined;
    let controller: AbortController | undefined;
    const timer = setInterval(() => {
      controller?.abort();
      controller = new AbortController();
      const url = `https://api.mapbox.com/styles/v1/${STYLE_PATH}?access_token=${accessToken}`;
      fetch(url, { signal: controller.signal }).then(
        ({ ok }) =>
          ok && setState({ isFallback: false, isLoaded: false, timeoutMs: RETRY_LOAD_TIMEOUT_MS }),
        () => {},
      );
    }, PROBE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      controller?.abort();
    };
  }, [accessToken, isFallback]);

  return {
    isFallback,
    isLoaded,
    handleStyleLoad: () => setState(state => ({ ...state, isLoaded: true })),
    // After the style has loaded, the error concerns a single tile.
    handleLoadingError: () =>
      setState(state => (state.isLoaded ? state : { ...state, isFallback: true })),
  };
}
