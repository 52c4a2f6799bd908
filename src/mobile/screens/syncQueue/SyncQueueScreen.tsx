import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SyncQueueScreen(): ReactNode {
  return <Screen title="SyncQueue" />;
}
