import type { LocalEvent } from '../../database/events';
import { normalizeSearchText } from './normalizeText';

const LEADING_WORD_COUNT = 1;
const MAX_WORD_COUNT = 20;

/** The passage of the notes or actions with the first of `terms` that the address does not show. */
export function findExcerpt(event: LocalEvent, terms: readonly string[]): string | null {
  const address = normalizeSearchText(event.address ?? '');
  const hiddenTerms = terms.filter(term => !address.includes(term));
  if (hiddenTerms.length === 0) return null;

  function containsTerm(text: string): boolean {
    const normalizedText = normalizeSearchText(text);
    return hiddenTerms.some(term => normalizedText.includes(term));
  }

  const line = `${event.notes ?? ''}\n${event.actionText}`.split('\n').find(containsTerm);
  if (!line) return null;
  const words = line.trim().split(/\s+/);
  const start = Math.max(0, words.findIndex(containsTerm) - LEADING_WORD_COUNT);
  const end = start + MAX_WORD_COUNT;
  return `${start > 0 ? '…' : ''}${words.slice(start, end).join(' ')}${end < words.length ? '…' : ''}`;
}
