import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function AccreditationRequestScreen(): ReactNode {
  return <Screen title="AccreditationRequest" />;
}
