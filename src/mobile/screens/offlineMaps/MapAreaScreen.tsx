import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function MapAreaScreen(): ReactNode {
  return <Screen title="MapArea" />;
}
