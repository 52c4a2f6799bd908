import type { ReverseGeocodeResult } from '@reliefmark/domain';
import { useEffect, useState } from 'react';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { type EventFormValues, getAddressSuggestion } from '../../services/records/eventFormValues';

const LOOKUP_TIMEOUT_MS = 5000;

/** Looks up the pin's address while the field is untouched. Returns whether a request is running. */
export function useAddressLookup({ values, setField }: DraftForm<EventFormValues>): boolean {
  const { api } = useSession();
  const { network } = useRuntime().adapters;
  const [isRunning, setIsRunning] = useState(false);
  const isNeeded = values.address === null && !getAddressSuggestion(values);
  const { lat, lng } = values.location ?? {};

  useEffect(() => {
    if (!isNeeded || lat === undefined || lng === undefined || !network.getState().isConnected)
      return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    setIsRunning(true);
    void api
      .sendRequest<{ address: ReverseGeocodeResult | null }>('GET', '/geo/reverse', {
        query: { lat, lng },
        signal,
        idleTimeoutMs: LOOKUP_TIMEOUT_MS,
      })
      // Sync repeats the lookup for an event that is saved with no address.
      .catch(() => ({ address: null }))
      .then(({ address }) => {
        if (signal.aborted) return;
        setIsRunning(false);
        if (address)
          setField('geocodedAddress', {
            text: address.text,
            precision: address.precision,
            lat,
            lng,
          });
      });
    return () => {
      controller.abort();
      setIsRunning(false);
    };
  }, [api, isNeeded, lat, lng, network, setField]);

  return isRunning;
}
