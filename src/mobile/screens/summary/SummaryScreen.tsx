import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SummaryScreen(): ReactNode {
  return <Screen title="Summary" />;
}
