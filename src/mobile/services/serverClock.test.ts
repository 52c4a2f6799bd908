import { expect, test } from 'vitest';
import { createServerClock } from './serverClock';

test.each([
  ['a wrong clock that keeps running', '1970-01-01', '1970-01-03', '2027-03-03'],
  ['a year offline', '2027-03-01', '2028-03-01', '2028-03-01'],
  ['a clock that jumps back', '2027-03-01', '1970-01-01', '2027-03-01'],
  ['a clock that jumps 8 years ahead', '2027-03-01', '2035-03-01', '2027-03-01'],
  ['a wrong clock that is corrected', '1970-01-01', '2027-03-05', '2027-03-05'],
])(
  'after a response on 2027-03-01, %s (%s to %s) gives %s',
  (_name, sampledAt, readAt, expected) => {
    let deviceDate = sampledAt;
    const serverClock = createServerClock(
      { getTime: () => Date.parse(deviceDate) },
      { serverTimeMs: 0, clockOffsetMs: 0 },
    );
    serverClock.recordServerTime('2027-03-01T00:00:00.000Z');
    deviceDate = readAt;
    expect(serverClock.getTime()).toBe(Date.parse(expected));
  },
);
