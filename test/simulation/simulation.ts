import { createModernSqlDriver, type TestSqlDriver } from '../fakes/sqlDrivers';
import { FAULT_STEPS, signIn } from './faultSteps';
import type { Replica, Violation } from './oracle';
import { createSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { type Step, USER_STEPS } from './userSteps';
import { createWorld, type World } from './world';

const STEP_COUNT = 50;
const STEPS = [...USER_STEPS, ...FAULT_STEPS].flatMap(([step, weight]) =>
  Array<Step>(weight).fill(step),
);
const STEP_DELAYS_MS = [0, 0, 50, 300, 1000, 3000, 12_000];
/** Outlasts every delayed request and scheduled restore. */
const FAULT_DRAIN_MS = 100_000;
/** The longest backoff, and time for the cycles after it. */
const CONVERGENCE_TIMEOUT_MS = 20 * 60_000;
const CONVERGENCE_POLL_INTERVAL_MS = 5000;

export interface SimulationResult {
  seed: number;
  violations: Violation[];
  statistics: Record<string, number>;
}

async function runSteps(world: World, devices: SimulatedDevice[]) {
  const { clock, random } = world;
  for (const device of devices) world.startTask(signIn(world, device));
  let device = devices[0];
  for (let index = 0; index < STEP_COUNT; index += 1) {
    await clock.advanceBy(random.pickItem(STEP_DELAYS_MS));
    // Consecutive steps on one device overlap with each other's transactions and requests.
    if (random.drawBoolean(0.6)) device = random.pickItem(devices);
    const needsSignIn =
      !device.isSignedIn() || (device.getAccount().needsSignIn && random.drawBoolean(0.5));
    world.startTask((needsSignIn ? signIn : random.pickItem(STEPS))(world, device));
  }
}

/** Waits, with no user action, until each device has completed a pull after the log's last append. */
async function waitForConvergence({ clock, log, oracle }: World, devices: SimulatedDevice[]) {
  const startMs = clock.getTime();

  function isSynced(device: SimulatedDevice) {
    const { isSyncing, failure, lastSyncAt } = device.getStatus();
    const lastAppendAt = log.listChanges().at(-1)?.serverUpdatedAt ?? '';
    return (
      !isSyncing &&
      !failure &&
      lastSyncAt &&
      Date.parse(lastSyncAt) >= startMs &&
      lastSyncAt > lastAppendAt
    );
  }

  do await clock.advanceBy(CONVERGENCE_POLL_INTERVAL_MS);
  while (!devices.every(isSynced) && clock.getTime() < startMs + CONVERGENCE_TIMEOUT_MS);
  oracle.assertGuarantee(
    'G2',
    devices.every(isSynced),
    'sync did not complete after the faults stopped',
  );
}

async function readReplica(device: SimulatedDevice): Promise<Replica> {
  const [{ integrity_check: integrity }] = await device
    .getWorkspace()
    .database.read(executor => executor.execute('PRAGMA integrity_check'));
  if (integrity !== 'ok') throw new Error(`integrity_check reported: ${integrity}`);
  return {
    deviceIndex: device.index,
    userId: device.getWorkspace().userId,
    rows: await device.listChanges(),
    eventLists: [await device.listEvents(), device.listVisibleEvents()],
    counts: device.getStatus(),
  };
}

/** Signs each device's users in by turns, and repeats that until a whole pass appends nothing. */
async function collectReplicas(world: World, devices: SimulatedDevice[]): Promise<Replica[]> {
  const replicas: Replica[] = [];
  const logLengths = new Set<number>();
  for (let userIndex = 0; ; userIndex += 1) {
    const remainingDevices = devices.filter(device => userIndex < device.users.size);
    if (remainingDevices.length === 0) break;
    for (const device of remainingDevices) {
      const user = [...device.users][userIndex];
      const account = device.isSignedIn() ? device.getAccount() : null;
      if (account?.user.id !== user.id || account.needsSignIn) await device.signIn(user);
    }
    await waitForConvergence(world, remainingDevices);
    replicas.push(...(await Promise.all(remainingDevices.map(readReplica))));
    logLengths.add(world.log.listChanges().length);
  }
  const isFinal = logLengths.size === 1 || world.oracle.violations.length > 0;
  return isFinal ? replicas : collectReplicas(world, devices);
}

/** Runs 3 to 6 devices through random edits and faults, stops the faults, and checks G1 to G7. */
export async function runSimulation(
  seed: number,
  createSqlDriver: () => TestSqlDriver = createModernSqlDriver,
): Promise<SimulationResult> {
  const world = createWorld(seed);
  const { body, clock, log, oracle, random, server, statistics } = world;
  const devices = Array.from({ length: random.drawInteger(3, 6) }, (_, index) =>
    createSimulatedDevice(world, index, createSqlDriver()),
  );
  try {
    await runSteps(world, devices);
    devices.forEach(device => device.stopFaults());
    await clock.advanceBy(FAULT_DRAIN_MS);
    const replicas = await collectReplicas(world, devices);
    oracle.checkFinalState(log.listChanges(), server.listEvents(body.id), replicas);
  } catch (error) {
    world.reportException(error);
  }
  for (const device of devices) {
    world.countOccurrence('requests', device.requests.length);
    device.releaseResources();
  }
  return { seed, violations: oracle.violations, statistics };
}

export function sumStatistics(results: SimulationResult[]) {
  const totals: SimulationResult['statistics'] = {};
  for (const [name, count] of results.flatMap(result => Object.entries(result.statistics))) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}
