import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function StorageFailureScreen(): ReactNode {
  return <Screen title="StorageFailure" />;
}
