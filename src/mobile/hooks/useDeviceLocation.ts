import { useFocusEffect } from '@react-navigation/native';
import type { LocationState } from '../stores/locationStore';
import { useFocusedStore } from './useFocusedStore';
import { useRuntime } from './useRuntime';

/** Watches the position while the calling screen is focused. Renders about once a second. */
export function useDeviceLocation(): Pick<LocationState, 'fix' | 'permission'> {
  const { location } = useRuntime().stores;
  useFocusEffect(location.getState().acquireWatch);
  return useFocusedStore(location, state => state);
}
