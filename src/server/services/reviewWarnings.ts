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

function haveOverlap(firstDomain: string, secondDomain: string): boolean {
  return (
    matchesAllowedDomain(firstDomain, [secondDomain]) ||
    matchesAllowedDomain(secondDomain, [firstDomain])
  );
}

/** Returns a function that annotates a body with the warnings for its reviewer. */
export function createBodyReviewer(allBodies: StoredBody[]): (body: StoredBody) => ReviewedBody {
  const claims = allBodies
    .filter(body => body.status !== 'rejected')
    .flatMap(body => body.allowedDomains.map(domain => ({ bodyId: body.id, domain })));

  return body => {
    const warnings: ReviewWarning[] = [];
    for (const domain of body.allowedDomains) {
      if (PUBLIC_MAIL_DOMAINS.has(domain)) warnings.push({ code: 'public_mail_domain', domain });
      if (claims.some(claim => claim.bodyId !== body.id && haveOverlap(claim.domain, domain))) {
        warnings.push({ code: 'domain_in_use', domain });
      }
    }
    if (!matchesAllowedDomain(body.contactEmail, body.allowedDomains)) {
      warnings.push({ code: 'contact_outside_domains', domain: getEmailDomain(body.contactEmail) });
    }
    return { ...toBody(body), justification: body.justification, warnings };
  };
}
