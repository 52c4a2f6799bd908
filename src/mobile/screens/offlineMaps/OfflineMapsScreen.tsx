import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function OfflineMapsScreen(): ReactNode {
  return <Screen title="OfflineMaps" />;
}
