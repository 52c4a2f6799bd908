import { getEventReference } from '@reliefmark/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildLocalEvent, createIndexWith } from '../../../../test/support/localEvents';
import { createI18n } from '../localization';
import { findExcerpt } from './findExcerpt';
import { createSearchLabels, searchEvents } from './searchEvents';

const MEMBERS = [
  { id: 'user-1', displayName: 'Boat team 2' },
  { id: 'user-2', displayName: 'Boat team 3' },
  { id: 'user-3', displayName: 'Logística' },
];

const EVENTS = {
  flood: buildLocalEvent({
    id: 'flood-020ba034',
    address: 'Rua São João, 12',
    notes: 'Water is 1 m high. One resident needs insulin today.',
  }),
  fire: buildLocalEvent({
    id: 'fire-0e62bd04',
    type: 'fire',
    authorId: 'user-2',
    address: 'Pedro Trápani 2120',
    actionText: 'Power cut off\nFamilies moved to the school gym',
  }),
  other: buildLocalEvent({
    id: 'other-3fffffff',
    type: 'other',
    typeOther: 'Gas leak',
    authorId: 'user-3',
    address: null,
    notes: 'Ground floor of the store',
  }),
};

function runSearch(
  text,
  { locale = 'en-GB', index = createIndexWith(Object.values(EVENTS)) } = {},
) {
  const labels = createSearchLabels(MEMBERS, createI18n(locale).t);
  return searchEvents(index.newestFirst.listEvents(), text, index.searchIndex, labels);
}

const findNames = (text, options?) =>
  runSearch(text, options).events.map(({ id }) => id.split('-')[0]);

test.each([
  ['an address without its accents', 'SAO joao', ['flood']],
  ['an address with decomposed accents', 'Tra\u0301pani', ['fire']],
  ['terms in any order, with punctuation', ' 12, joão ', ['flood']],
  ['a part of a word', 'rapan', ['fire']],
  ['a number only from its start', '12', ['flood']],
  ['notes', 'insulin', ['flood']],
  ['action text', 'school gym', ['fire']],
  ['the type', 'fire', ['fire']],
  ['the text of type "other"', 'gas leak', ['other']],
  ['the author', 'logistica', ['other']],
  ['a whole name as one term', 'Boat team 2', ['flood']],
  ['terms from different fields', 'flood insulin rua', ['flood']],
  ['nothing when one term does not match', 'insulin trapani', []],
  ['no missing field as the word "null"', 'null', []],
  ['everything for blank text', ' ', ['fire', 'flood', 'other']],
])('search finds %s', (_description, text, expected) => {
  expect(findNames(text)).toEqual(expected);
});

test('search finds the type in the language of the user', () => {
  expect(findNames('inundacao', { locale: 'pt-BR' })).toEqual(['flood']);
});

describe('a typo', () => {
  test.each([
    ['insuln', 'insulin', 'flood'],
    ['insullin', 'insulin', 'flood'],
    ['trapeni', 'trapani', 'fire'],
    ['trpaani', 'trapani', 'fire'],
    ['ressidant', 'resident', 'flood'],
    ['flod', 'flood', 'flood'],
    ['fier', 'fire', 'fire'],
    ['logistca', 'logistica', 'other'],
    ['pedro trapni 2120', 'trapani', 'fire'],
  ])('in %s is corrected to %s', (text, correction, name) => {
    expect(runSearch(text).corrections).toEqual([correction]);
    expect(findNames(text)).toEqual([name]);
  });

  test.each(['2121', 'storm', 'helicopter'])('is not assumed in %s', text => {
    expect(runSearch(text)).toMatchObject({ events: [], corrections: [] });
  });

  test('is not corrected to a word that an edit removed', () => {
    const index = createIndexWith([EVENTS.flood]);
    while (index.searchIndex.indexBatch(1));
    index.setEvent(EVENTS.flood.id, { ...EVENTS.flood, notes: 'Needs oxygen' });

    expect(runSearch('insuln', { index })).toMatchObject({ events: [], corrections: [] });
    expect(findNames('oxigen', { index })).toEqual(['flood']);
  });

  test('that an event contains later matches that event', () => {
    expect(runSearch('insuln').matchesEvent(buildLocalEvent({ notes: 'insuln' }))).toBe(true);
  });
});

test.each([
  '10Q-81M',
  '10q81m',
  '10Q 81M',
  'IOQ-8LM',
  'loq8im',
  '10Q–81M',
  '10Q',
  '10q-8',
  '81m',
  'flood 10Q-81M',
  'Event 10Q-81M · Flood',
  'ref 10q81m',
  'Can somebody please check on 10Q-81M before dark?',
])('the reference 10Q-81M is found by %s', text => {
  expect(getEventReference(EVENTS.flood.id)).toBe('10Q-81M');
  expect(findNames(text)).toEqual(['flood']);
});

test('any text finds the event whose notes it is', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), notes => {
      const index = createIndexWith([{ ...EVENTS.flood, notes }]);
      expect(findNames(notes, { index })).toEqual(['flood']);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['flood', ['insulin'], '…needs insulin today.'],
  ['fire', ['families'], 'Families moved to the school gym'],
  ['fire', ['trapani'], null],
])('the excerpt of the %s for %j is %s', (name, terms, expected) => {
  expect(findExcerpt(EVENTS[name], terms)).toBe(expected);
});
