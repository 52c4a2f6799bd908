const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that `São JOÃO` equals `sao joao`. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(COMBINING_MARKS, '');
}

/** Whitespace, and ASCII, Latin-1 and general punctuation. */
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u2027\u2212]+/;

export function splitWords(normalizedText: string): string[] {
  return normalizedText.split(WORD_SEPARATORS).filter(Boolean);
}
