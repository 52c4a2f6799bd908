import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRuntime } from './useRuntime';

/** Loads on screen focus, and again when the connection or the app's foreground state returns. */
export function useServerQuery<Data>(
  queryKey: QueryKey,
  loadData: () => Promise<Data>,
): UseQueryResult<Data> {
  const { appState, network } = useRuntime().adapters;
  const query = useQuery({ queryKey, queryFn: loadData });
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      const subscriptions = [
        network.subscribe(({ isConnected }) => isConnected && void refetch()),
        appState.subscribe(isActive => isActive && void refetch()),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    }, [appState, network, refetch]),
  );
  return query;
}
