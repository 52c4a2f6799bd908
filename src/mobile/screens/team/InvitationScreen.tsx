import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function InvitationScreen(): ReactNode {
  return <Screen title="Invitation" />;
}
