import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function DiagnosticsScreen(): ReactNode {
  return <Screen title="Diagnostics" />;
}
