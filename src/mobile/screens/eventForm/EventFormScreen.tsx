import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function EventFormScreen(): ReactNode {
  return <Screen title="EventForm" />;
}
