import { actionTextSchema } from '@reliefmark/domain';
import * as z from 'zod';

/** An earlier time is taken for a mistyped year. */
const MAX_ACTION_AGE_MS = 366 * 24 * 60 * 60_000;

export interface ActionFormValues {
  text: string;
  /** Epoch milliseconds; null stands for the moment of saving. */
  occurredAtMs: number | null;
}

export function createActionFormSchema(
  getTime: () => number,
): z.ZodType<ActionFormValues, ActionFormValues> {
  return z.object({
    text: actionTextSchema,
    occurredAtMs: z
      .number()
      .refine(timeMs => timeMs <= getTime() && timeMs >= getTime() - MAX_ACTION_AGE_MS)
      .nullable(),
  });
}

/** Adds `phrase` to `text` as a sentence of its own, unless a double tap has just added it. */
export function appendPhrase(text: string, phrase: string): string {
  const start = text.trimEnd();
  if (start === '') return `${phrase}.`;
  if (start.endsWith(`${phrase}.`)) return text;
  return `${start}${/[.!?…,;:]$/.test(start) ? '' : '.'} ${phrase}.`;
}
