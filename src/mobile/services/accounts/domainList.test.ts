import { expect, test } from 'vitest';
import { parseDomainList } from './domainList';

test.each([
  'city.example',
  '@City.Example ',
  'desk@city.example',
  'https://www.city.example/civil-defence?page=1',
  'city.example, CITY.example;\n@city.example',
])('reduces %j to one domain', text => {
  expect(parseDomainList(text)).toEqual([{ domain: 'city.example', problem: null }]);
});

test('names the problem of each entry', () => {
  expect(parseDomainList('gov.br city defesacivil.rs.gov.br')).toEqual([
    { domain: 'gov.br', problem: 'public_suffix' },
    { domain: 'city', problem: 'invalid' },
    { domain: 'defesacivil.rs.gov.br', problem: null },
  ]);
});
