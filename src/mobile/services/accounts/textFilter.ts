import { compareStrings } from '@reliefmark/domain';
import { normalizeSearchText } from '../search/normalizeText';

/**
 * Sorts `items` by their text, and returns a function that keeps those with every word of a query.
 * Case and accents are ignored. The text is normalised once, because `Intl.Collator` makes a native
 * call for each comparison on Hermes.
 */
export function createTextFilter<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items
    .map(item => ({ item, text: normalizeSearchText(getText(item)) }))
    .sort((first, second) => compareStrings(first.text, second.text));
  return query => {
    const terms = normalizeSearchText(query).split(/\s+/);
    return entries
      .filter(({ text }) => terms.every(term => text.includes(term)))
      .map(({ item }) => item);
  };
}
