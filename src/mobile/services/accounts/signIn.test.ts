import { expect, test } from 'vitest';
import { extractSignInCode } from './signIn';

test.each([
  ['', ''],
  ['012', '012'],
  ['012345', '012345'],
  [' 012 345\n', '012345'],
  ['012-345', '012345'],
  ['01 23 45', '012345'],
  ['٠١٢٣٤٥', '012345'],
  ['Your code is 012345. It expires in 10 minutes.', '012345'],
  ['Sent 09:14, valid for 10 minutes: 012345', '012345'],
  ['0123456', '0123456'],
])('extracts the code from %j', (input, expected) => {
  expect(extractSignInCode(input)).toBe(expected);
});
