import { createContext } from 'react';
import { useStore } from 'zustand';
import type { AccountState, ActiveSession } from '../services/activeSession';
import { useRequiredContext } from './useRuntime';

export const SessionContext = createContext<ActiveSession | null>(null);

/** For screens of a signed-in member or platform admin. */
export function useSession(): ActiveSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useAccount(): AccountState {
  return useStore(useSession().account);
}
