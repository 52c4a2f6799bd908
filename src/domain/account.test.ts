import { expect, test } from 'vitest';
import { accreditationRequestSchema, invitationSchema, resolveLanguage } from './account';

const REQUEST = {
  name: 'Civil Defence',
  type: 'ngo',
  country: 'UY',
  region: 'Montevideo',
  contactEmail: 'desk@city.example',
  allowedDomains: ['city.example'],
  justification: 'Flood response.',
};
const parseRequest = overrides =>
  accreditationRequestSchema.safeParse({ ...REQUEST, ...overrides });
const buildText = (length: number) => '🌊'.repeat(length);

test('an accreditation request as people type it equals the clean one', () => {
  const typed = {
    name: ' Civil \n Defence ',
    country: 'uy ',
    contactEmail: 'Desk@City.example ',
    allowedDomains: ['@City.example', 'city.example'],
  };
  expect(parseRequest(typed).data).toEqual(REQUEST);
});

test.each([
  ['name', 200, buildText],
  ['region', 200, buildText],
  ['justification', 1000, buildText],
  ['allowedDomains', 5, length => Array.from({ length }, (_, index) => `city${index}.example`)],
])('%s has a length of 1 to %i', (name, limit, buildValue) => {
  const acceptedLengths = [0, 1, limit, limit + 1].filter(
    length => parseRequest({ [name]: buildValue(length) }).success,
  );
  expect(acceptedLengths).toEqual([1, limit]);
});

test('an invitation cannot grant the platform admin role', () => {
  expect(
    invitationSchema.safeParse({ email: 'desk@city.example', role: 'platform_admin' }).success,
  ).toBe(false);
});

test.each([
  [['pt-PT', 'en'], 'pt-BR'],
  [['fr', 'ES_419'], 'es'],
  [['est'], 'en'],
  [[], 'en'],
])('language tags %j resolve to %s', (tags, expected) => {
  expect(resolveLanguage(tags)).toBe(expected);
});
