import { emailSchema } from '@reliefmark/domain';

/** Separators, and the punctuation of `"Name" <address>`, `mailto:address` and table rows. */
const TOKEN_PATTERN = /[^\s,;:<>()[\]"“”«»|]+/g;
/** Quotes and list bullets before an address; quotes and a full stop after it. */
const ENCLOSING_PUNCTUATION = /^['‘•*-]|['’.]{1,2}$/g;
const DOMAIN_ENDING = /\w\.[a-z]{2,}$/;
const EMAIL_COLUMN_HEADING = /\b(e-?mails?|correos?)\b/i;

export interface EmailListEntry {
  /** The normalised address, or the text as typed when it is not valid. */
  email: string;
  isValid: boolean;
}

function parseEntry(text: string): EmailListEntry {
  const { success, data } = emailSchema.safeParse(text);
  return { email: data ?? text, isValid: success };
}

/** Includes an address that lacks its `@`, but not a name that repeats an address's local part. */
function findAddresses(line: string): string[] {
  const tokens = (line.match(TOKEN_PATTERN) ?? []).map(token =>
    token.replace(ENCLOSING_PUNCTUATION, ''),
  );
  const localParts = new Set(tokens.map(token => token.match(/^([^@]*)@/)?.[1]?.toLowerCase()));
  return tokens.filter(
    token =>
      token.includes('@') || (DOMAIN_ENDING.test(token) && !localParts.has(token.toLowerCase())),
  );
}

/**
 * The distinct addresses in text typed by hand or pasted from a mail client or a spreadsheet. Names
 * and other cells beside an address are dropped. A line without an address is an invalid entry, so
 * that nobody is left out unnoticed.
 */
export function parseEmailList(text: string): EmailListEntry[] {
  const lines = text
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(line => line.search(TOKEN_PATTERN) >= 0);
  const entries = lines.flatMap((line, index) => {
    const lineEntries = findAddresses(line).map(parseEntry);
    if (lineEntries.length > 1 || lineEntries[0]?.isValid) return lineEntries;
    const isHeaderRow =
      index === 0 &&
      lines.length > 1 &&
      lineEntries.length === 0 &&
      EMAIL_COLUMN_HEADING.test(line);
    // The whole line is kept, because a stray space or comma may have split the address.
    return isHeaderRow ? [] : [{ email: line, isValid: false }];
  });
  return [...new Map(entries.map(entry => [entry.email, entry])).values()];
}
