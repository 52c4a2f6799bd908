import { type Context, createContext, use } from 'react';
import type { Runtime } from '../services/runtime';
import type { AppStores } from '../stores/appStores';

export type RuntimeContextValue = Runtime & { stores: AppStores };

export const RuntimeContext = createContext<RuntimeContextValue | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = use(context);
  if (!value) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useRuntime(): RuntimeContextValue {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
