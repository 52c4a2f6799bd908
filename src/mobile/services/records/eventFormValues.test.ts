import { diffMergeGroups, eventCreatePayloadSchema } from '@reliefmark/domain';
import { describe, expect, it } from 'vitest';
import {
  createFormValues,
  EMPTY_EVENT_FORM,
  eventFormSchema,
  getChangedValues,
  getEditPayload,
  hasUserInput,
  stepHomelessCount,
} from './eventFormValues';

const GPS_LOCATION = { lat: 0, lng: 30, locationSource: 'gps', gpsAccuracyM: 8 };
const MANUAL_LOCATION = { lat: 1, lng: 30, locationSource: 'manual', gpsAccuracyM: null };
const SUGGESTION = { text: 'Main Street 4', precision: 'house', lat: 0, lng: 30 };
const VALUES = {
  ...EMPTY_EVENT_FORM,
  location: GPS_LOCATION,
  geocodedAddress: SUGGESTION,
  type: 'flood',
  accessCondition: 'open',
  occupancyType: 'mixed',
  severity: 3,
};

const parseValues = overrides => eventFormSchema.safeParse({ ...VALUES, ...overrides });
const listInvalidFields = overrides =>
  parseValues(overrides).error?.issues.map(issue => issue.path[0]) ?? [];

describe('eventFormSchema', () => {
  it('preselects no pin, type, access, occupancy or severity', () => {
    expect(listInvalidFields(EMPTY_EVENT_FORM).sort()).toEqual([
      'accessCondition',
      'location',
      'occupancyType',
      'severity',
      'type',
    ]);
  });

  it.each([
    ['١٢', 12],
    ['1.200', 1200],
    ['1,200', 1200],
    ['1 200', 1200],
    ['100000', 100_000],
  ])('reads the homeless count %j as %d', (homelessCount, expected) => {
    expect(parseValues({ homelessCount }).data.homelessCount).toBe(expected);
  });

  it.each(['-3', '1,5', '', '100001', '1e3'])('refuses the homeless count %j', homelessCount => {
    expect(listInvalidFields({ homelessCount })).toEqual(['homelessCount']);
  });

  it.each([
    ['typeOther', 100],
    ['address', 300],
    ['notes', 2000],
    ['firstActionText', 500],
  ])('limits %s to %d code points, as the server does', (name, limit) => {
    const overrides = { type: 'other', typeOther: 'Leak', [name]: '🌊'.repeat(limit) };
    const { firstActionText, ...payload } = parseValues(overrides).data;
    expect(eventCreatePayloadSchema.parse(payload)).toEqual(payload);
    expect(listInvalidFields({ ...overrides, [name]: `${overrides[name]}x` })).toEqual([name]);
  });

  it('removes stray whitespace from the address and the kind of event, which is not an edit', () => {
    const pastedLines = { type: 'other', typeOther: '  Gas   leak ', address: ' Bridge\t\u00a02 ' };
    const output = parseValues(pastedLines).data;
    expect(output).toMatchObject({ typeOther: 'Gas leak', address: 'Bridge 2' });
    expect(getEditPayload({ ...output, ...pastedLines }, output)).toEqual({});
  });

  it('requires text for type other, and drops that text for another type', () => {
    expect(listInvalidFields({ type: 'other', typeOther: ' ' })).toEqual(['typeOther']);
    expect(parseValues({ typeOther: 'x'.repeat(200) }).data.typeOther).toBeNull();
  });

  it.each([
    ['an untouched suggestion', {}, null, SUGGESTION],
    ['typed text', { address: 'Bridge 2' }, 'Bridge 2', SUGGESTION],
    ['a cleared suggestion', { address: '' }, null, null],
    ["an earlier pin's suggestion", { location: MANUAL_LOCATION }, null, null],
  ])('saves the address for %s', (_name, overrides, address, geocodedAddress) => {
    expect(parseValues(overrides).data).toMatchObject({ address, geocodedAddress });
  });

  it('gives an edit only the merge groups that changed', () => {
    const fields = parseValues({ address: 'Bridge 2 ', homelessCount: '1200' }).data;
    const edited = eventFormSchema.parse({
      ...createFormValues(fields),
      homelessCount: '1,200',
      severity: 5,
    });
    expect(diffMergeGroups(fields, edited)).toEqual({ severity: 5 });
  });
});

describe('event form values', () => {
  it('counts neither the first GPS position nor its address as input', () => {
    expect(
      hasUserInput(EMPTY_EVENT_FORM, {
        ...EMPTY_EVENT_FORM,
        location: GPS_LOCATION,
        geocodedAddress: SUGGESTION,
      }),
    ).toBe(false);
    expect(hasUserInput(EMPTY_EVENT_FORM, { ...EMPTY_EVENT_FORM, location: MANUAL_LOCATION })).toBe(
      true,
    );
  });

  it('keeps the type with its changed text', () => {
    const initial = { ...VALUES, type: 'other', typeOther: 'Leak' };
    expect(getChangedValues(initial, { ...initial, typeOther: 'Gas leak' })).toEqual({
      type: 'other',
      typeOther: 'Gas leak',
    });
  });

  it.each([
    ['0', -1, '0'],
    ['1.200', 1, '1201'],
    ['', 1, '1'],
    ['100000', 1, '100000'],
  ])('steps %j by %d to %j', (text, step, expected) => {
    expect(stepHomelessCount(text, step)).toBe(expected);
  });
});
