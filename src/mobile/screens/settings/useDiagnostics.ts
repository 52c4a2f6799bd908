import { use, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { WorkspaceContext } from '../../hooks/useWorkspace';

export type DiagnosticRow = [label: string, value: string];

/** A platform admin has no sync status to subscribe to. */
const subscribeToNothing = () => (): void => {};

/** Holds no record, position, name or token, so that the user can share it. */
export function useDiagnostics(): DiagnosticRow[] {
  const { t } = useTranslation();
  const { formatBytes, formatDateTime, formatNumber } = useFormatter();
  const { adapters, config, stores } = useRuntime();
  const { clock, deviceInfo } = adapters;
  const workspace = use(WorkspaceContext);
  const status = useSyncExternalStore(workspace?.sync.status.subscribe ?? subscribeToNothing, () =>
    workspace?.sync.status.getState(),
  );
  const permission = useStore(stores.location, state => state.permission);
  const [freeDiskBytes, setFreeDiskBytes] = useState<number | null>(null);
  useEffect(
    () => void deviceInfo.getFreeDiskBytes().then(setFreeDiskBytes, () => setFreeDiskBytes(null)),
    [deviceInfo],
  );

  const { appVersion, model, systemVersion } = deviceInfo.getDetails();
  const deviceRows: DiagnosticRow[] = [
    [t('settings.diagnostics.appVersion'), appVersion],
    [t('settings.diagnostics.phone'), `${model} · ${systemVersion}`],
    [
      t('settings.diagnostics.freeStorage'),
      freeDiskBytes === null ? t('common.unknown') : formatBytes(freeDiskBytes),
    ],
    [t('settings.diagnostics.server'), config.serverUrl],
  ];
  if (!workspace || !status) return deviceRows;

  const minutes = Math.round(Math.abs(workspace.serverClock.getTime() - clock.getTime()) / 60_000);
  return [
    ...deviceRows,
    [
      t('settings.diagnostics.connection'),
      status.isOnline ? t('settings.diagnostics.online') : t('sync.badge.offline'),
    ],
    [
      t('sync.queue.lastSync'),
      status.lastSyncAt ? formatDateTime(status.lastSyncAt) : t('sync.queue.never'),
    ],
    [t('sync.queue.pending'), formatNumber(status.pendingCount)],
    [t('sync.queue.failed'), formatNumber(status.failedCount)],
    [
      t('settings.diagnostics.eventCount'),
      formatNumber(workspace.stores.events.getState().eventsById.size),
    ],
    [
      t('settings.diagnostics.clock'),
      minutes === 0
        ? t('settings.diagnostics.clockCorrect')
        : t('settings.diagnostics.clockWrong', { minutes }),
    ],
    [t('settings.diagnostics.location'), t(`settings.diagnostics.permission.${permission}`)],
  ];
}
