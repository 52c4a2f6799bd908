import { describe, expect, it } from 'vitest';
import { appendPhrase, createActionFormSchema } from './actionFormValues';

const NOW_MS = Date.parse('2027-03-01T10:00:00Z');

describe('action form values', () => {
  it.each([
    [null, true],
    [NOW_MS, true],
    [NOW_MS - 86_400_000, true],
    [NOW_MS + 60_000, false],
    [Date.parse('0027-03-01'), false],
  ])('validates occurredAtMs %j', (occurredAtMs, expected) => {
    expect(
      createActionFormSchema(() => NOW_MS).safeParse({ text: 'Pump started', occurredAtMs })
        .success,
    ).toBe(expected);
  });

  it.each([
    [' ', 'Road cleared.'],
    ['Pump started ', 'Pump started. Road cleared.'],
    ['Pump started!\n', 'Pump started! Road cleared.'],
  ])('appends a phrase to %j', (text, expected) => {
    expect(appendPhrase(text, 'Road cleared')).toBe(expected);
  });

  it('appends a phrase once after a double tap', () => {
    expect(appendPhrase(appendPhrase('', 'Road cleared'), 'Road cleared')).toBe('Road cleared.');
  });
});
