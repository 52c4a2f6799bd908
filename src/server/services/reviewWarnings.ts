import { createRequire } from 'node:module';
import {
  getEmailDomain,
  matchesAllowedDomain,
  type ReviewedBody,
  type ReviewWarning,
} from '@reliefmark/domain';
import { type StoredBody, toBody } from '../models/body.model';

const PUBLIC_MAIL_DOMAINS = new Set<string>(
  createRequire(import.meta.url)('email-providers/all.json'),
);
// The list has this domain, which RFC 2606 reserves: nobody can open a mailbox there.
PUBLIC_MAIL_DOMAINS.delete('example.com');

/** `fire.city.example` gives itself, `city.example` and `example`. */
function listDomainSuffixes(domain: string): string[] {
  return domain.split('.').map((_label, index, labels) => labels.slice(index).join('.'));
}

function addClaim(claims: Map<string, Set<string>>, domain: string, bodyId: string): void {
  claims.set(domain, (claims.get(domain) ?? new Set<string>()).add(bodyId));
}

/** Returns a function that annotates a body with the warnings for its reviewer. */
export function createBodyReviewer(allBodies: StoredBody[]): (body: StoredBody) => ReviewedBody {
  const bodyIdsByDomain = new Map<string, Set<string>>();
  const bodyIdsBySuffix = new Map<string, Set<string>>();
  for (const { id, allowedDomains } of allBodies.filter(body => body.status !== 'rejected')) {
    for (const domain of allowedDomains) {
      addClaim(bodyIdsByDomain, domain, id);
      for (const suffix of listDomainSuffixes(domain)) addClaim(bodyIdsBySuffix, suffix, id);
    }
  }

  /** True when another body has `domain`, one of its subdomains or one of its parent domains. */
  function isUsedByOtherBody(domain: string, bodyId: string): boolean {
    return [
      bodyIdsBySuffix.get(domain),
      ...listDomainSuffixes(domain).map(suffix => bodyIdsByDomain.get(suffix)),
    ].some(bodyIds => bodyIds && (bodyIds.size > 1 || !bodyIds.has(bodyId)));
  }

  return body => {
    const warnings: ReviewWarning[] = [];
    for (const domain of body.allowedDomains) {
      if (PUBLIC_MAIL_DOMAINS.has(domain)) warnings.push({ code: 'public_mail_domain', domain });
      if (isUsedByOtherBody(domain, body.id)) warnings.push({ code: 'domain_in_use', domain });
    }
    if (!matchesAllowedDomain(body.contactEmail, body.allowedDomains)) {
      warnings.push({ code: 'contact_outside_domains', domain: getEmailDomain(body.contactEmail) });
    }
    return { ...toBody(body), justification: body.justification, warnings };
  };
}
