/** Code points of the digit zero in the decimal scripts that phone keyboards offer. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0xff10,
];

const ASCII_PUNCTUATION: Record<string, string> = {
  '\u2212': '-',
  '\u2010': '-',
  '\u2011': '-',
  '\u2013': '-',
  '\u2014': '-',
  '\uFF0D': '-',
  '\u066B': '.',
  '\uFF0E': '.',
  '\u066C': ',',
  '\u060C': ',',
  '\uFF0C': ',',
  '\u2019': "'",
  '\u200B': '',
  '\u200E': '',
  '\u200F': '',
  '\u061C': '',
};

/** Replaces other scripts' digits, minus signs and separators with their ASCII equivalents. */
export function normalizeNumerals(text: string): string {
  return text.replace(/[\u0600-\uFFFF]/g, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero === undefined
      ? (ASCII_PUNCTUATION[character] ?? character)
      : String(codePoint - zero);
  });
}

/** Plain digits, groups of three with one kind of separator, or Indian grouping (`1,00,000`). */
const INTEGER_PATTERN = /^[+-]?(\d+|[1-9]\d{0,2}([.,'\s])\d{3}(\2\d{3})*|[1-9]\d?(,\d{2})+,\d{3})$/;

/** Parses a typed integer: `1.200`, `1,200` and `1 200` are 1200. `1,5` is not one, and gives null. */
export function parseIntegerInput(input: string): number | null {
  const text = normalizeNumerals(input).trim();
  if (!INTEGER_PATTERN.test(text)) return null;
  const value = Number(text.replace(/[^\d-]/g, ''));
  // Adding zero converts -0 to 0.
  return Number.isSafeInteger(value) ? value + 0 : null;
}

/** Keeps the digits of a typed or pasted code: `123 456` and `123-456` give `123456`. */
export function normalizeSignInCode(input: string): string {
  return normalizeNumerals(input).replace(/\D/g, '');
}
