import { expect, test } from 'vitest';
import { createLegacySqlDriver } from '../fakes/sqlDrivers';
import { runSimulation, sumStatistics } from './simulation';

const SITUATIONS = [
  'saves',
  'receipts',
  'abortedRequests',
  'crashes',
  'signOuts',
  'discards',
  'createsLoggedAfterRejection',
  'changesLostInRestores',
  'restoresDetected',
];

async function runSeeds(seedCount: number, createSqlDriver?: typeof createLegacySqlDriver) {
  const results = [];
  for (let seed = 1; seed <= seedCount; seed += 1)
    results.push(await runSimulation(seed, createSqlDriver));
  expect(results.filter(result => result.violations.length > 0)).toEqual([]);
  return sumStatistics(results);
}

test('G1 to G7 hold under random faults, and each kind of situation occurs', async () => {
  const statistics = await runSeeds(80);
  expect(SITUATIONS.filter(name => !statistics[name])).toEqual([]);
});

test('G1 to G7 hold on SQLite 3.11 with Android binding, in runs identical to those on a current SQLite', async () => {
  expect(await runSeeds(4, createLegacySqlDriver)).toEqual(await runSeeds(4));
});
