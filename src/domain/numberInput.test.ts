import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeSignInCode, parseIntegerInput } from './numberInput';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 5000 };

test.each([
  ['1.200', 1200],
  ['1,200', 1200],
  ['1 200', 1200],
  [' 007 ', 7],
  ['١٢', 12],
  ['１２', 12],
  ['1,00,000', 100_000],
  ['−3', -3],
  ['-0', 0],
])('%j is the integer %i', (input, expected) => {
  expect(parseIntegerInput(input)).toBe(expected);
});

test.each(['', '1,5', '0.200', '1.200,000', '1e3', '0x10', '12 people', '1-2', '9'.repeat(20)])(
  '%j is not an integer',
  input => {
    expect(parseIntegerInput(input)).toBeNull();
  },
);

test('an integer formatted for any of ten locales parses to itself', () => {
  const formats = ['en', 'es', 'pt-BR', 'fr', 'de-CH', 'hi', 'ar-EG', 'fa', 'bn', 'my'].map(
    locale => new Intl.NumberFormat(locale),
  );
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom(...formats),
      (value, format) => parseIntegerInput(format.format(value)) === value,
    ),
    PROPERTY_OPTIONS,
  );
});

test('random text gives null or an integer with exactly the typed digits', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."00119٣９.,' -+e\u200E") }),
  );
  fc.assert(
    fc.property(textArbitrary, text => {
      const value = parseIntegerInput(text);
      return value === null || Math.abs(value) === parseInt(normalizeSignInCode(text), 10);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['123 456', '123-456', ' ١٢٣٤٥٦\n'])('the sign-in code %j is 123456', input => {
  expect(normalizeSignInCode(input)).toBe('123456');
});
