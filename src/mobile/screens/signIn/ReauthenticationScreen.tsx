import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ReauthenticationScreen(): ReactNode {
  return <Screen title="Reauthentication" />;
}
