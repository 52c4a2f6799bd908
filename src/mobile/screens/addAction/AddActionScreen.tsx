import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function AddActionScreen(): ReactNode {
  return <Screen title="AddAction" />;
}
