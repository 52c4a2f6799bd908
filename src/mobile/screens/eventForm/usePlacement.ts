import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import type { EventFormSetup } from '../../services/records/formSetup';
import { FIX_TIMEOUT_MS, isLocationOff } from '../../services/records/placement';

export interface Placement {
  /**
   * `waiting`: an accurate fix becomes the pin by itself. `timed_out`: the wait is over, and the
   * crosshair is due unless there is a fix to offer. `settled`: only the user moves the pin.
   */
  phase: 'waiting' | 'timed_out' | 'crosshair' | 'settled';
  /** True when an empty form opened on the crosshair, from which going back leaves the screen. */
  isCrosshairFirst: boolean;
  openCrosshair(): void;
  settlePlacement(): void;
}

export function usePlacement({ initialValues, draftValues }: EventFormSetup): Placement {
  const hasInitialPin = Boolean(draftValues?.location ?? initialValues.location);
  const { adapters, stores } = useRuntime();
  const isOff = useStore(stores.location, state => isLocationOff(state.permission));
  const [state, setState] = useState<Pick<Placement, 'phase' | 'isCrosshairFirst'>>({
    phase: hasInitialPin ? 'settled' : isOff ? 'crosshair' : 'waiting',
    isCrosshairFirst: !hasInitialPin && !draftValues && isOff,
  });
  const { phase } = state;

  useEffect(() => {
    if (phase !== 'waiting') return undefined;
    return adapters.clock.startTimer(
      () => setState({ phase: 'timed_out', isCrosshairFirst: false }),
      isOff ? 0 : FIX_TIMEOUT_MS,
    );
  }, [adapters.clock, isOff, phase]);

  return useMemo(
    () => ({
      ...state,
      openCrosshair: () => setState({ phase: 'crosshair', isCrosshairFirst: false }),
      settlePlacement: () => setState({ phase: 'settled', isCrosshairFirst: false }),
    }),
    [state],
  );
}
