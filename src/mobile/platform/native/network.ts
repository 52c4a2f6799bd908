import NetInfo from '@react-native-community/netinfo';
import type { AppStateMonitor, NetworkMonitor, NetworkState } from '../adapters';
import { createEmitter } from '../emitter';

/** A suspended app misses connectivity events, so the state is read again whenever it resumes. */
export async function refreshNetworkState(): Promise<void> {
  // After a failed read, the last reported state stays in place.
  await NetInfo.refresh().catch(() => {});
}

export function createNetInfoMonitor(appState: AppStateMonitor): NetworkMonitor {
  const changes = createEmitter<NetworkState>();
  let state: NetworkState = { isConnected: true, connectionType: 'unknown' };
  let lastReportKey = '';

  // The default reachability probe polls a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
    // Android also reports each change of signal strength, which must not cancel a sync backoff.
    const reportKey = [isConnected, isInternetReachable, type].join();
    if (reportKey === lastReportKey) return;
    lastReportKey = reportKey;
    state = { isConnected: isConnected !== false || type === 'unknown', connectionType: type };
    changes.emit(state);
  });
  appState.subscribe(isActive => isActive && refreshNetworkState());

  return { getState: () => state, subscribe: changes.subscribe };
}
