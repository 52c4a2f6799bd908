import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** Opens the screen of a pressed notification, and asks once for permission to show them. */
export function useNotificationSetup(isMember: boolean): void {
  const navigation = useNavigation();
  const {
    adapters: { notifier },
    preferences,
    stores,
  } = useRuntime();
  // Android shows one permission prompt at a time, and the map needs its own first.
  const isLocationPromptAnswered = useStore(
    stores.location,
    state => state.permission !== 'unknown',
  );

  useEffect(() => {
    if (!isMember) return undefined;
    return notifier.onPress(target => {
      if (target.screen === 'EventDetail')
        navigation.navigate('EventDetail', { eventId: target.eventId });
      else if (target.screen === 'SyncQueue') navigation.navigate('SyncQueue');
      else navigation.navigate('Tabs', { screen: 'Events' }, { pop: true });
    });
  }, [isMember, navigation, notifier]);

  useEffect(() => {
    if (
      !isMember ||
      !isLocationPromptAnswered ||
      preferences.values.getState().hasRequestedNotificationPermission
    )
      return;
    notifier
      .requestPermission()
      .then(() => preferences.updatePreferences({ hasRequestedNotificationPermission: true }))
      // The prompt is repeated at the next start, and the Notifications screen offers it too.
      .catch(() => {});
  }, [isLocationPromptAnswered, isMember, notifier, preferences]);
}
