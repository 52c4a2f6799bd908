import { useTranslation } from 'react-i18next';
import type { ExportSource } from '../services/exports/exportSource';
import { type ExportFormat, shareExport } from '../services/exports/shareExport';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useFeedback } from './useFeedback';
import { useMemberNames } from './useMemberNames';
import { useRuntime } from './useRuntime';
import { useAccount } from './useSession';
import { useWorkspace } from './useWorkspace';

export type ExportScope = Pick<ExportSource, 'events' | 'filter'>;

export function useExport({ events, filter }: ExportScope): AsyncAction<[ExportFormat]> {
  const { t, i18n } = useTranslation();
  const { fileSharer } = useRuntime().adapters;
  const { database, serverClock, sync, userId } = useWorkspace();
  const { body } = useAccount();
  const { showToast } = useFeedback();
  const getMemberName = useMemberNames();

  function shareEvents(format: ExportFormat): Promise<void> {
    const source: ExportSource = {
      events,
      filter,
      database,
      userId,
      nowMs: serverClock.getTime(),
      bodyName: body?.name ?? '',
      lastSyncAt: sync.status.getState().lastSyncAt,
      locale: i18n.language,
      t,
      getMemberName,
    };
    return shareExport(format, source, fileSharer);
  }

  return useAsyncAction(shareEvents, () => showToast(t('exports.failed'), 'error'));
}
