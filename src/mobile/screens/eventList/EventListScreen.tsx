import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function EventListScreen(): ReactNode {
  return <Screen title="EventList" />;
}
