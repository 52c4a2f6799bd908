import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function PasskeysScreen(): ReactNode {
  return <Screen title="Passkeys" />;
}
