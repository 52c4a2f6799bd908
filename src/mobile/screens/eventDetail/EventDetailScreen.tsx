import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function EventDetailScreen(): ReactNode {
  return <Screen title="EventDetail" />;
}
