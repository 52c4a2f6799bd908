/** Unchanged words kept on each side of a difference. */
const CONTEXT_WORD_COUNT = 4;

/** Each word keeps the whitespace before it. */
function splitTokens(text: string): string[] {
  return text.trim().match(/\s*\S+/g) ?? [];
}

function countCommonTokens(first: string[], second: string[]): number {
  const index = first.findIndex((token, tokenIndex) => token !== second[tokenIndex]);
  return index < 0 ? first.length : index;
}

/** The words that `after` adds to the end of `before`; null when it changes anything else. */
export function findAppendedText(before: string, after: string): string | null {
  const prefix = before.trimEnd();
  if (!after.startsWith(prefix)) return null;
  return /^[.,;]?\s+(\S[^]*)/.exec(after.slice(prefix.length))?.[1]!.trimEnd() ?? null;
}

/** Both texts, with their common start and end shortened to `CONTEXT_WORD_COUNT` words. */
export function elideCommonText(before: string, after: string): string[] {
  const first = splitTokens(before);
  const second = splitTokens(after);
  const prefixLength = countCommonTokens(first, second);
  const suffixLength = countCommonTokens(
    first.slice(prefixLength).reverse(),
    second.slice(prefixLength).reverse(),
  );
  const startCount = Math.max(0, prefixLength - CONTEXT_WORD_COUNT);
  const endCount = Math.max(0, suffixLength - CONTEXT_WORD_COUNT);
  return [first, second].map(tokens => {
    const text = tokens
      .slice(startCount, tokens.length - endCount)
      .join('')
      .trimStart();
    return `${startCount > 0 ? '…' : ''}${text}${endCount > 0 ? '…' : ''}`;
  });
}
