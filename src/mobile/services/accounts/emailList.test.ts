import { expect, test } from 'vitest';
import { parseEmailList } from './emailList';

test.each([
  ['commas', 'boat2@city.example,rescue4@city.example,'],
  ['semicolons', 'boat2@city.example; rescue4@city.example;'],
  ['spaces', ' boat2@city.example\u00a0rescue4@city.example '],
  ['line breaks', 'boat2@city.example\r\n\r\nrescue4@city.example\r\n'],
  ['capitals and repeats', 'Boat2@City.Example rescue4@city.example BOAT2@city.example'],
  ['invisible characters', '\ufeffboat2@city.example\u200b\n\u202arescue4@city.example\u202c'],
  ['display names', 'Boat team 2 <boat2@city.example>, "Rescue, 4" <rescue4@city.example>'],
  ['unquoted commas in names', 'Team, Boat <boat2@city.example>; Four, R. <rescue4@city.example>'],
  ['addresses as names', "'boat2@city.example' <boat2@city.example>; rescue4@city.example"],
  ['mailto links', 'boat2@city.example<mailto:boat2@city.example> [mailto:rescue4@city.example]'],
  ['a sentence', 'Please add boat2@city.example and rescue4@city.example.'],
  ['a bulleted list', '- boat2@city.example\n•rescue4@city.example'],
  ['spreadsheet cells', 'Unit\tE-mail\nBoat 2\tboat2@city.example\nRescue\trescue4@city.example'],
  ['CSV with an empty row', 'Unidad;Correo\n"B2";"boat2@city.example"\n;\nR4;rescue4@city.example'],
])('reads a list with %s', (_format, text) => {
  expect(parseEmailList(text)).toEqual([
    { email: 'boat2@city.example', isValid: true },
    { email: 'rescue4@city.example', isValid: true },
  ]);
});

test('keeps the punctuation within an address, and drops a name that repeats its local part', () => {
  expect(parseEmailList("o'clock+night@city.example, Duty.Desk <duty.desk@city.example>")).toEqual([
    { email: "o'clock+night@city.example", isValid: true },
    { email: 'duty.desk@city.example', isValid: true },
  ]);
});

test.each(['rescue4@city', 'rescue4 @city.example', 'rescue4@city,example', 'Rescue 4\tResponder'])(
  'returns the line %j as typed, for correction',
  line => {
    expect(parseEmailList(`boat2@city.example\n${line}`)[1]).toEqual({
      email: line,
      isValid: false,
    });
  },
);

test('reports an address without @ among valid ones', () => {
  expect(parseEmailList('boat2@city.example, rescue4.city.example')).toEqual([
    { email: 'boat2@city.example', isValid: true },
    { email: 'rescue4.city.example', isValid: false },
  ]);
});

test('finds no entry in blank text', () => {
  expect(parseEmailList(' \n\t, ;\n')).toEqual([]);
});
