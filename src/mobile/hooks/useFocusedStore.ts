import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Like zustand's `useStore`, but a screen that is not focused does not render for a change. */
export function useFocusedStore<State, Selection>(
  store: StoreApi<State>,
  selectState: (state: State) => Selection,
): Selection {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (isFocused ? store.subscribe(onChange) : () => {}),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => selectState(store.getState()));
}
