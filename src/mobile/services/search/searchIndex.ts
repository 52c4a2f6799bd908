import { getEventReference } from '@reliefmark/domain';
import type { LocalEvent } from '../../database/events';
import type { EventReplacement } from '../eventQuery/changeJournal';
import { normalizeSearchText, splitWords } from './normalizeText';

/** Holds no type name and no author name, so that a new language or name invalidates nothing. */
interface SearchEntry {
  text: string;
  /** Without its hyphen. */
  reference: string;
}

/** Indexes each version of an event once: on demand, or earlier through `indexBatch`. */
export interface SearchIndex {
  replaceEvent(replacement: EventReplacement): void;
  getEntry(event: LocalEvent): SearchEntry;
  /** The distinct words of all entries. */
  listWords(): string[];
  /** Does the outstanding work for up to `eventCount` events, and returns whether more remains. */
  indexBatch(eventCount: number): boolean;
}

function drainQueue(
  queue: Set<LocalEvent>,
  maxCount: number,
  processEvent: (event: LocalEvent) => unknown,
): void {
  let remainingCount = maxCount;
  for (const event of queue) {
    if (remainingCount === 0) return;
    remainingCount -= 1;
    queue.delete(event);
    processEvent(event);
  }
}

export function createSearchIndex(): SearchIndex {
  const entries = new WeakMap<LocalEvent, SearchEntry>();
  const countByWord = new Map<string, number>();
  // Every search needs the entries, and only a typo needs the words, so the entries come first.
  const entryQueue = new Set<LocalEvent>();
  const wordQueue = new Set<LocalEvent>();

  function getEntry(event: LocalEvent): SearchEntry {
    let entry = entries.get(event);
    if (!entry) {
      const { address, typeOther, notes, actionText } = event;
      entry = {
        text: normalizeSearchText([address, typeOther, notes, actionText].join('\n')),
        reference: getEventReference(event.id).replace('-', ''),
      };
      entries.set(event, entry);
    }
    return entry;
  }

  function countWords(event: LocalEvent, increment = 1): void {
    for (const word of splitWords(getEntry(event).text)) {
      const count = (countByWord.get(word) ?? 0) + increment;
      if (count > 0) countByWord.set(word, count);
      else countByWord.delete(word);
    }
  }

  return {
    getEntry,
    replaceEvent({ previous, next }) {
      if (previous) {
        entryQueue.delete(previous);
        if (!wordQueue.delete(previous)) countWords(previous, -1);
      }
      if (next) {
        entryQueue.add(next);
        wordQueue.add(next);
      }
    },
    listWords() {
      drainQueue(wordQueue, Infinity, countWords);
      return Array.from(countByWord.keys());
    },
    indexBatch(eventCount) {
      if (entryQueue.size > 0) drainQueue(entryQueue, eventCount, getEntry);
      else drainQueue(wordQueue, eventCount, countWords);
      return entryQueue.size + wordQueue.size > 0;
    },
  };
}
