import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { SyncBadge } from '../../components/SyncBadge';

export function SettingsScreen(): ReactNode {
  return <Screen title="Settings" actions={<SyncBadge placement="header" />} />;
}
