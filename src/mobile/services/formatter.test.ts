import { expect, test } from 'vitest';
import { createFormatter } from './formatter';
import { createI18n, resolveLocale } from './localization';

const NOW = new Date(2027, 0, 7, 10, 2);

function getFormatter(locale) {
  return createFormatter(locale, createI18n(locale).t, () => NOW.getTime());
}

test.each([
  ['system', ['de-DE', 'es-MX'], 'es-MX'],
  ['system', ['pt-PT'], 'pt-PT'],
  ['system', ['si-LK'], 'en-GB'],
  ['pt-BR', ['en-US'], 'pt-BR'],
  ['en', ['es-UY', 'en-US'], 'en-US'],
])('preference %s on a device with %j gives locale %s', (preference, deviceTags, expected) => {
  expect(resolveLocale(preference, deviceTags)).toBe(expected);
});

test.each([
  ['en-GB', new Date(2027, 0, 7, 0, 5), 'today 00:05'],
  ['pt-BR', new Date(2027, 0, 6, 23, 59), 'ontem 23:59'],
  ['es-UY', new Date(2027, 0, 3, 9, 14), '3 ene. 09:14'],
  ['en-GB', new Date(2026, 11, 30, 9, 14), '30 Dec 2026 09:14'],
])('formats a time in %s (%#)', (locale, date, expected) => {
  expect(getFormatter(locale).formatDateTime(date.toISOString())).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [2880, '2 d ago'],
])('formats an age of %i minutes', (minutes, expected) => {
  expect(getFormatter('en-GB').formatTimeAgo(new Date(NOW - minutes * 60_000).toISOString())).toBe(
    expected,
  );
});

test.each([
  [8.4, '8 m'],
  [101, '101 m'],
  [324, '320 m'],
  [996, '1 km'],
  [1240, '1,2 km'],
  [1_240_400, '1.240 km'],
])('formats %d metres with the separators of the locale', (distanceM, expected) => {
  expect(getFormatter('pt-BR').formatDistance(distanceM)).toBe(expected);
});

test('names a value from a newer server as unknown', () => {
  expect(getFormatter('en-GB').formatAccess('boat_only')).toBe('Unknown');
});
