import { allowedDomainSchema } from '@reliefmark/domain';

interface DomainEntry {
  /** The normalised domain, or the text as typed when there is a `problem`. */
  domain: string;
  problem: 'invalid' | 'public_suffix' | null;
}

function parseDomain(text: string): DomainEntry {
  const { data, error } = allowedDomainSchema.safeParse(text);
  if (!error) return { domain: data, problem: null };
  return {
    domain: text,
    problem: error.issues[0]?.code === 'custom' ? 'public_suffix' : 'invalid',
  };
}

/** The distinct domains in text that separates them with commas, semicolons or whitespace. */
export function parseDomainList(text: string): DomainEntry[] {
  const entries = text.match(/[^\s,;]+/g)?.map(parseDomain) ?? [];
  return [...new Map(entries.map(entry => [entry.domain, entry])).values()];
}
