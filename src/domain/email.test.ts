import { expect, test } from 'vitest';
import { allowedDomainSchema, emailSchema, matchesAllowedDomain } from './email';

test.each(['Desk@City.Example ', '\u200Edesk@city.example\u200B', '\u00A0desk@city.example\n'])(
  'the email %j names the same account',
  input => {
    expect(emailSchema.parse(input)).toBe('desk@city.example');
  },
);

test.each([
  '',
  'desk',
  'desk@city',
  'desk@city.example\nBcc: b@city.example',
  `${'a'.repeat(250)}@city.example`,
])('invalid email %# is refused', input => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});

test.each([
  ['desk@city.example', true],
  ['desk@fire.city.example', true],
  ['desk@notcity.example', false],
  ['desk@city.example.org', false],
  ['city.example@other.example', false],
])('%s is within city.example: %s', (email, expected) => {
  expect(matchesAllowedDomain(email, ['town.example', 'city.example'])).toBe(expected);
});

test.each([
  '@City.Example ',
  '*.city.example',
  'desk@city.example',
  'https://www.city.example/contact',
])('the allowed domain %j is city.example', input => {
  expect(allowedDomainSchema.parse(input)).toBe('city.example');
});

test.each([
  ['city', 'invalid_format'],
  ['192.0.2.1', 'invalid_format'],
  ['city example.org', 'invalid_format'],
  ['gov.br', 'custom'],
  ['co.uk', 'custom'],
])('the allowed domain %j is refused with issue %s', (input, code) => {
  expect(allowedDomainSchema.safeParse(input).error.issues).toMatchObject([{ code }]);
});
