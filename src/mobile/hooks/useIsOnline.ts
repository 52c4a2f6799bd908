import { useStore } from 'zustand';
import { useWorkspace } from './useWorkspace';

export function useIsOnline(): boolean {
  return useStore(useWorkspace().sync.status, state => state.isOnline);
}
