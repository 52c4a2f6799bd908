import { createContext } from 'react';
import type { Workspace } from '../services/workspace';
import type { WorkspaceStores } from '../stores/appStores';
import { useRequiredContext } from './useRuntime';

export type WorkspaceContextValue = Workspace & { stores: WorkspaceStores };

/** Null while signed out, and for a platform admin. */
export const WorkspaceContext = createContext<WorkspaceContextValue | null>(null);

export function useWorkspace(): WorkspaceContextValue {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}
