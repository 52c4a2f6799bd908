import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function CreditsScreen(): ReactNode {
  return <Screen title="Credits" />;
}
