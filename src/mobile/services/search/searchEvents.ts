import { EVENT_TYPES, type Member } from '@reliefmark/domain';
import type { TFunction } from 'i18next';
import type { LocalEvent } from '../../database/events';
import { type EventPredicate, matchAnyEvent } from '../eventQuery/eventFilter';
import { normalizeSearchText, splitWords } from './normalizeText';
import type { SearchIndex } from './searchIndex';
import { findCorrections } from './typoCorrection';

const REFERENCE_LENGTH = 6;
/** A whole reference inside longer text, such as a pasted message. */
const EMBEDDED_REFERENCE = /\b[0-9a-z]{3}[-\u2010-\u2015]?[0-9a-z]{3}\b/g;
const MIN_REFERENCE_PREFIX_LENGTH = 2;
/** Text with more unknown terms is not a misspelling, and each one costs a scan of all events. */
const MAX_UNKNOWN_TERM_COUNT = 3;

/** Normalised names, keyed by event type and by user id. */
export type SearchLabels = ReadonlyMap<string, string>;

export interface SearchResult {
  /** In the order of the input. */
  events: readonly LocalEvent[];
  /** Applies the same search to an event that arrives later. */
  matchesEvent: EventPredicate;
  /** The normalised terms and their corrections. */
  terms: string[];
  corrections: string[];
}

export function createSearchLabels(
  members: readonly Pick<Member, 'id' | 'displayName'>[],
  t: TFunction,
): SearchLabels {
  const normalizeName = (name: string): string => splitWords(normalizeSearchText(name)).join(' ');
  return new Map([
    ...EVENT_TYPES.map(type => [type, normalizeName(t(`event.type.${type}`))] as const),
    ...members.map(({ id, displayName }) => [id, normalizeName(displayName)] as const),
  ]);
}

/** References contain no O, I or L, so those letters stand for the digits that they resemble. */
function normalizeReference(term: string): string {
  return term.replace(/o/g, '0').replace(/[il]/g, '1').toUpperCase();
}

/** `12` finds house 12 and house 120, but not house 4120. */
function includesNumber(text: string, digits: string): boolean {
  for (let index = text.indexOf(digits); index >= 0; index = text.indexOf(digits, index + 1)) {
    const previous = text.charAt(index - 1);
    if (previous < '0' || previous > '9') return true;
  }
  return false;
}

function findLabelKeys(labels: SearchLabels, term: string): Set<string> {
  return new Set([...labels].filter(([, label]) => label.includes(term)).map(([key]) => key));
}

function requireAll(predicates: EventPredicate[]): EventPredicate {
  return predicates.reduceRight((rest, first) => event => first(event) && rest(event));
}

function requireAny(predicates: EventPredicate[]): EventPredicate {
  if (predicates.length === 0) return () => false;
  return predicates.reduceRight((rest, first) => event => first(event) || rest(event));
}

/**
 * Finds the events that contain every term of `searchText`, or have it as their reference. When
 * there are none, it tries each reference inside the text, then the start of a reference, and
 * corrects each term that occurs nowhere.
 */
export function searchEvents(
  allEvents: readonly LocalEvent[],
  searchText: string,
  { getEntry, listWords }: SearchIndex,
  labels: SearchLabels,
): SearchResult {
  const normalizedText = normalizeSearchText(searchText);
  const words = splitWords(normalizedText);
  if (words.length === 0) {
    return { events: allEvents, matchesEvent: matchAnyEvent, terms: [], corrections: [] };
  }
  // A whole name is one term, so that "Boat team 2" does not find Boat team 3 at house 2.
  const phrase = words.join(' ');
  const terms = [...labels.values()].includes(phrase) ? [phrase] : [...new Set(words)];
  const reference = normalizeReference(words.join(''));

  function createTermPredicate(term: string): EventPredicate {
    const matchesText: EventPredicate = /^\d+$/.test(term)
      ? event => includesNumber(getEntry(event).text, term)
      : event => getEntry(event).text.includes(term);
    const keys = findLabelKeys(labels, term);
    if (keys.size === 0) return matchesText;
    return event => keys.has(event.type) || keys.has(event.authorId) || matchesText(event);
  }

  function runSearch(
    termPredicates: EventPredicate[],
    minReferenceLength: number,
  ): Pick<SearchResult, 'events' | 'matchesEvent'> {
    const matchesTerms = requireAll(termPredicates);
    const matchesEvent: EventPredicate =
      reference.length >= minReferenceLength && reference.length <= REFERENCE_LENGTH
        ? event => matchesTerms(event) || getEntry(event).reference.startsWith(reference)
        : matchesTerms;
    return { events: allEvents.filter(matchesEvent), matchesEvent };
  }

  const exactResult = {
    ...runSearch(terms.map(createTermPredicate), REFERENCE_LENGTH),
    terms,
    corrections: [],
  };
  if (exactResult.events.length > 0) return exactResult;

  const embeddedReferences = words.length > 1 && normalizedText.match(EMBEDDED_REFERENCE);
  if (embeddedReferences) {
    const references = new Set(
      embeddedReferences.map(text => normalizeReference(splitWords(text).join(''))),
    );
    const matchesEvent: EventPredicate = event => references.has(getEntry(event).reference);
    const events = allEvents.filter(matchesEvent);
    if (events.length > 0) return { ...exactResult, events, matchesEvent };
  }

  const knownWords = listWords().concat(splitWords([...labels.values()].join(' ')));
  const knownText = `${knownWords.join('\n')}\n${[...labels.values()].join('\n')}`;
  const unknownTerms = terms.filter(term => !knownText.includes(term));
  if (unknownTerms.length > MAX_UNKNOWN_TERM_COUNT) return exactResult;

  const correctionsByTerm = new Map(
    unknownTerms.map(term => [term, findCorrections(term, knownWords)]),
  );
  const lenientPredicates = terms.map(term => {
    const corrections = correctionsByTerm.get(term);
    const predicates = (corrections ?? [term]).map(createTermPredicate);
    if (corrections && [REFERENCE_LENGTH / 2, REFERENCE_LENGTH].includes(term.length)) {
      const part = normalizeReference(term);
      predicates.push(event => {
        const entry = getEntry(event);
        return entry.reference.startsWith(part) || entry.reference.endsWith(part);
      });
    }
    return requireAny(predicates);
  });
  const { events, matchesEvent } = runSearch(lenientPredicates, MIN_REFERENCE_PREFIX_LENGTH);
  const corrections = [...correctionsByTerm.values()].flat();
  return {
    events,
    matchesEvent: requireAny([exactResult.matchesEvent, matchesEvent]),
    terms: [...terms, ...corrections],
    corrections,
  };
}
