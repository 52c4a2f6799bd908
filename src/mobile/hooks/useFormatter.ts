import { createContext } from 'react';
import type { Formatter } from '../services/formatter';
import { useRequiredContext } from './useRuntime';

export const FormatterContext = createContext<Formatter | null>(null);

/** The value changes every minute, so that relative times stay current. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
