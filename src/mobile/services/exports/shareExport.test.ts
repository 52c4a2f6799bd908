import { getEventReference } from '@reliefmark/domain';
import fc from 'fast-check';
import Papa from 'papaparse';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { SQL_DRIVER_CASES } from '../../../../test/fakes/sqlDrivers';
import { buildAction, buildCreate } from '../../../../test/support/changeBuilders';
import {
  buildLocalEvent,
  FILTER_CONTEXT,
  getTimestampHoursAgo,
  localEventArbitrary,
} from '../../../../test/support/localEvents';
import { createStoredChange, writeChanges } from '../../database/changes';
import { openDeviceDatabase } from '../../database/deviceDatabase';
import { listEventsAfter } from '../../database/events';
import { EMPTY_FILTER } from '../eventQuery/eventFilter';
import { createI18n } from '../localization';
import { shareExport } from './shareExport';

async function runExport(format, events, { locale = 'en-GB', ...overrides } = {}) {
  const shareFile = vi.fn();
  const source = {
    ...FILTER_CONTEXT,
    events,
    filter: EMPTY_FILTER,
    bodyName: 'Miguelete Civil Defence',
    lastSyncAt: getTimestampHoursAgo(2),
    locale,
    t: createI18n(locale).t,
    getMemberName: () => 'Boat team 2',
    ...overrides,
  };
  await shareExport(format, source, { shareFile, shareText: content => shareFile({ content }) });
  return shareFile.mock.lastCall[0];
}

const parseRows = ({ content }, delimiter = ',') =>
  Papa.parse(content, { delimiter, header: true, skipEmptyLines: true }).data;

beforeEach(() => void vi.stubEnv('TZ', 'America/Sao_Paulo'));
afterEach(() => void vi.unstubAllEnvs());

describe('the events CSV', () => {
  const event = buildLocalEvent({
    lat: -34.85103,
    lng: -56.19641,
    address: 'Rua São João, 12',
    notes: '- 3 famílias\n"sem água"; sem luz',
    homelessCount: 1200,
  });

  test.each([
    ['en-GB', ',', { 'Event type': 'Flood', Latitude: '-34.85103', 'Homeless people': '1200' }],
    ['es', ';', { 'Tipo de evento': 'Inundación', Latitud: '-34,85103', Estado: 'Abierto' }],
    ['es-MX', ',', { 'Condiciones de acceso': 'Solo a pie', Longitud: '-56.19641' }],
    ['pt-BR', ';', { 'Tipo de evento': 'Inundação', Longitude: '-56,19641' }],
  ])(
    'in %s keeps accents and a two-line note as text, and negative coordinates as numbers',
    async (locale, delimiter, expected) => {
      const file = await runExport('eventsCsv', [event], { locale });
      const rows = parseRows(file, delimiter);

      expect(file.content.startsWith('\ufeff')).toBe(true);
      expect(rows).toMatchObject([expected]);
      expect(Object.values(rows[0])).toEqual(
        expect.arrayContaining([
          event.address,
          `'${event.notes}`,
          '2027-03-16 11:00:00',
          '2027-03-16T14:00:00',
        ]),
      );
    },
  );

  test.each([
    '=1+1',
    '+55 11',
    '-2+3',
    '@SUM(A1)',
    '\t=1',
    '\n=1',
    '  =1',
    '＝1',
    '=A1\nB',
    '12E-345',
    '12/3',
    '099123456',
  ])('marks %j as text in every field that a user types', async text => {
    const fields = {
      type: 'other',
      typeOther: text,
      address: text,
      notes: text,
      latestAction: { text },
    };
    const file = await runExport('eventsCsv', [buildLocalEvent(fields)], {
      getMemberName: () => text,
    });
    const cells = Object.values(parseRows(file)[0]);
    expect(cells.filter(cell => cell.endsWith(text))).toEqual(Array(5).fill(`'${text}`));
  });

  test.each([0, 900, 2000])('has one row for each of %i events, in their order', async length => {
    const events = Array.from({ length }, () => buildLocalEvent());
    const rows = parseRows(await runExport('eventsCsv', events));
    expect(rows.map(row => row['Event ID'])).toEqual(events.map(({ id }) => id));
  });
});

test.each(SQL_DRIVER_CASES)(
  'the actions CSV lists the sent and unsent actions of the chosen events, oldest first, on $version',
  async ({ createSqlDriver }) => {
    const driver = createSqlDriver();
    onTestFinished(driver.closeAll);
    const database = await openDeviceDatabase(driver, 'exports.db');
    const [flood, fire] = [buildCreate(), buildCreate({ type: 'fire' })];
    const rows = [
      [flood, 'confirmed'],
      [fire, 'confirmed'],
      [buildAction(flood.id, '=Unsent', getTimestampHoursAgo(1)), 'pending'],
      [buildAction(flood.id, 'Sent', getTimestampHoursAgo(3)), 'confirmed'],
      [buildAction(flood.id, 'Rejected'), 'rejected'],
      [buildAction(fire.id, 'Outside the filter'), 'confirmed'],
    ].map(([change, state]) =>
      createStoredChange({ ...change, authorId: 'user-1', serverUpdatedAt: null }, state),
    );
    await database.write(transaction => writeChanges(transaction, rows));
    const { events } = await database.read(executor => listEventsAfter(executor, 0, 10));

    const file = await runExport(
      'actionsCsv',
      events.filter(({ id }) => id === flood.id),
      { database },
    );

    expect(file.fileName).toBe('reliefmark-actions-2027-03-16-1200.csv');
    expect(parseRows(file)).toMatchObject([
      { Action: 'Sent', 'Time of action': '2027-03-16 09:00:00', 'Recorded by': 'Boat team 2' },
      { Action: "'=Unsent", Reference: getEventReference(flood.id), 'Event type': 'Flood' },
    ]);
  },
);

describe('the GeoJSON', () => {
  test('has longitude first, and the same unescaped properties in every language', async () => {
    const event = buildLocalEvent({ lat: -34.8510349, lng: 179.98, notes: '- 3 famílias' });
    const file = await runExport('geoJson', [event], { locale: 'pt-BR' });

    expect(file.mimeType).toBe('application/geo+json');
    expect(file.content).toBe((await runExport('geoJson', [event])).content);
    expect(JSON.parse(file.content)).toEqual({
      type: 'FeatureCollection',
      features: [
        {
          type: 'Feature',
          id: event.id,
          geometry: { type: 'Point', coordinates: [179.98, -34.851035] },
          properties: expect.objectContaining({
            type: 'flood',
            accessCondition: 'on_foot_only',
            notes: '- 3 famílias',
            createdAt: '2027-03-16T14:00:00.000Z',
            latestAction: null,
          }),
        },
      ],
    });
  });

  test.each([0, 2000])('is valid with %i events', async length => {
    const file = await runExport(
      'geoJson',
      Array.from({ length }, () => buildLocalEvent()),
    );
    expect(JSON.parse(file.content).features).toHaveLength(length);
  });
});

describe('the situation report', () => {
  test('states its scope and freshness, the figures, and the events that need attention', async () => {
    const latestAction = {
      text: 'Power cut off.\nStreet closed.',
      occurredAt: getTimestampHoursAgo(0.5),
    };
    const events = [
      { id: '00000001', severity: 5, address: null, lat: -34.85103, lng: -56.19641 },
      { id: '00000002', status: 'in_response', homelessCount: 14, actionCount: 1, latestAction },
      { id: '00000003', status: 'closed', type: 'fire', createdAt: getTimestampHoursAgo(30) },
    ].map(buildLocalEvent);
    const filter = { ...EMPTY_FILTER, period: 'last7Days', hasHomeless: true };

    expect((await runExport('report', events, { filter })).content).toMatchInlineSnapshot(`
      "SITUATION REPORT – Miguelete Civil Defence
      16 Mar 2027, 12:00 (UTC-03:00) · Boat team 2
      Covers: Last 7 days · With homeless people
      Last sync: 16 Mar 2027, 10:00

      EVENTS: 3
      • Open: 1
      • In response: 1
      • Closed: 1

      HOMELESS PEOPLE
      • At open and in-response events: 18
      • At closed events: 4

      BY TYPE
      • Flood: 2
      • Fire: 1

      BY SEVERITY
      • 5 · Critical: 1
      • 3 · Serious: 2

      NEW EVENTS, LATEST DAYS
      • Mon 15 Mar: 1
      • Tue 16 Mar: 2

      SEVERE EVENTS WITH NO ACTION YET: 1
      • 000-001 Flood (5 · Critical)
        -34.85103, -56.19641
        4 homeless · Access: On foot only
        Recorded 16 Mar, 11:00

      OTHER EVENTS NOT CLOSED: 1
      • 000-002 Flood (3 · Serious)
        Pedro Trápani 4120
        14 homeless · Access: On foot only
        16 Mar, 11:30: Power cut off. Street closed."
    `);
  });

  test('says so when the first download has not finished', async () => {
    expect((await runExport('report', [], { lastSyncAt: null })).content).toContain('Incomplete');
  });

  test.each(['en-GB', 'es', 'pt-BR'])(
    'of 12,000 events fits one chat message in %s',
    async locale => {
      const longText = 'inundação 🌊 '.repeat(40);
      const events = fc
        .sample(localEventArbitrary, { seed: 1, numRuns: 12_000 })
        .map(event => ({ ...event, address: longText }));
      const filter = { ...EMPTY_FILTER, searchText: longText };

      const { content } = await runExport('report', events, { locale, filter, bodyName: longText });

      expect(content.length).toBeLessThanOrEqual(4000);
      expect(content.isWellFormed()).toBe(true);
      expect(content).toMatch(/: 12[.,]000\n/);
      expect(content.match(/^…/gm)).toHaveLength(2);
    },
  );
});
