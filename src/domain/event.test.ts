import { expect, test } from 'vitest';
import { getEventReference } from './event';

test.each([
  ['00000000', '000-000'],
  ['00000032', '000-01J'],
  ['ffffffff', 'ZZZ-ZZZ'],
])('an event id that ends in %s has the reference %s', (suffix, expected) => {
  expect(getEventReference(`3b241101-e2bb-4255-8caf-4136${suffix}`)).toBe(expected);
});
