const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that `São JOÃO` equals `sao joao`. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(COMBINING_MARKS, '');
}
