import Fuse from 'fuse.js';

const MIN_TERM_LENGTH = 4;
/** Fuse splits a longer pattern into parts, and its score is then no longer an error ratio. */
const MAX_TERM_LENGTH = 32;
const MIN_LENGTH_FOR_TWO_ERRORS = 8;
const MAX_CORRECTION_COUNT = 3;
/** With these options a score is the number of errors divided by the pattern's length. */
const FUSE_OPTIONS = { includeScore: true, ignoreLocation: true, isCaseSensitive: true };

/** Fuse counts a swap of two adjacent letters as two errors, although it is one slip. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_value, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

function splitEvenly(term: string, partCount: number): string[] {
  const getOffset = (index: number): number => Math.round((index * term.length) / partCount);
  return Array.from({ length: partCount }, (_value, index) =>
    term.slice(getOffset(index), getOffset(index + 1)),
  );
}

/** The members of `words` that `term` most likely misspells. A term with a digit is never corrected. */
export function findCorrections(term: string, words: readonly string[]): string[] {
  if (term.length < MIN_TERM_LENGTH || term.length > MAX_TERM_LENGTH || /\d/.test(term)) return [];
  const transpositions = listTranspositions(term).filter(word => words.includes(word));
  if (transpositions.length > 0) return transpositions;

  // With n errors, one of n + 1 parts is intact. That spares Fuse most of the words.
  const maxErrorCount = term.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
  const candidates = new Set(
    splitEvenly(term, maxErrorCount + 1).flatMap(part => words.filter(word => word.includes(part))),
  );
  const threshold = (maxErrorCount + 0.5) / term.length;
  const matches = new Fuse([...candidates], { ...FUSE_OPTIONS, threshold })
    .search(term)
    .map(({ item: word, score = 0 }) => {
      // Fuse finds the term anywhere in a word; the reverse match prefers the closest whole word.
      const reverseScore = Fuse.match(word, term, { ...FUSE_OPTIONS, threshold: 1 }).score;
      const errorCount = Math.round(score * term.length);
      return { word, cost: errorCount * MAX_TERM_LENGTH + Math.round(reverseScore * word.length) };
    })
    .sort((first, second) => first.cost - second.cost);
  return matches
    .filter(({ cost }) => cost === matches[0]!.cost)
    .slice(0, MAX_CORRECTION_COUNT)
    .map(({ word }) => word);
}
