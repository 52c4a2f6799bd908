import { expect, test } from 'vitest';
import { createCountrySearch, getCountryName } from './countries';

test.each(['en-GB', 'es-UY', 'pt-BR'])('lists the 249 ISO countries and Kosovo in %s', locale => {
  const countries = createCountrySearch(locale)('');
  expect(countries).toHaveLength(250);
  expect(countries.filter(({ code, name }) => name === code)).toEqual([]);
});

test.each([
  ['en-GB', ' URUG', 'UY'],
  ['en-GB', 'brasil', 'BR'],
  ['en-GB', 'ivory coast', 'CI'],
  ['en-GB', 'turkey', 'TR'],
  ['en-GB', 'guinea', 'GN'],
  ['en-GB', 'india', 'IN'],
  ['es-MX', 'mexico', 'MX'],
  ['pt-BR', 'mocambique', 'MZ'],
])('in %s the first match for %j is %s', (locale, query, expectedCode) => {
  expect(createCountrySearch(locale)(query)[0]?.code).toBe(expectedCode);
});

test('sorts an accented initial with its base letter', () => {
  const names = createCountrySearch('pt-BR')('').map(({ name }) => name);
  expect(names.slice(0, 3)).toEqual(['Afeganistão', 'África do Sul', 'Albânia']);
});

test('uses Brazilian spelling for Portuguese', () => {
  expect(getCountryName('PL', 'pt-BR')).toBe('Polônia');
});
