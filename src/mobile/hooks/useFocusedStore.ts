import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** Like zustand's `useStore`, but a screen that is not focused does not render for a change. */
export function useFocusedStore<State, Selection>(
  store: StoreApi<State>,
  selectState: (state: State) => Selection,
): Selection {
  const navigation = useNavigation();
  // `useIsFocused` would render the screen that is being left, during the transition.
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selectState(store.getState()));
}
