import type { Step } from './userSteps';

const HOUR_MS = 3600 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_SKEWS_MS = [
  0,
  5000,
  -5000,
  HOUR_MS,
  -HOUR_MS,
  YEAR_MS,
  8 * YEAR_MS,
  -57 * YEAR_MS,
  120 * YEAR_MS,
];

/** Usually the device's first user, sometimes another one. */
export const signIn: Step = ({ random, users }, device) =>
  device.signIn((random.drawBoolean(0.75) && [...device.users][0]) || random.pickItem(users));

const signOut: Step = (world, device) => {
  world.countOccurrence('signOuts');
  return device.signOut();
};

const scheduleCrash: Step = ({ random }, device) => device.scheduleCrash(random.drawInteger(1, 40));

const jumpClock: Step = ({ random }, device) => {
  device.controls.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
};

const changeNetwork: Step = ({ random }, device) => {
  device.link.settings.isNarrow = random.drawBoolean(0.25);
  device.network.setConnectionType(random.pickItem(['wifi', 'cellular', 'none'] as const));
};

const toggleForeground: Step = (_world, { appState }) => appState.setActive(!appState.isActive());

const runBackgroundTask: Step = (_world, device) => device.runCycle();

const changeRole: Step = ({ oracle, random, server, users }) => {
  const user = random.pickItem(users);
  oracle.responderIds.add(user.id);
  server.accounts.updateUser(user.email, {
    role: user.role === 'responder' ? 'body_admin' : 'responder',
  });
};

const revokeAccess: Step = ({ body, clock, random, server: { accounts } }) => {
  if (random.drawBoolean(0.5)) return accounts.revokeAllSessions();
  accounts.setSuspended(body.id, true);
  clock.startTimer(() => accounts.setSuspended(body.id, false), random.drawInteger(100, 10_000));
};

/** Takes a backup now and restores it later, so that restores overlap and go in both directions. */
const scheduleRestore: Step = ({ clock, countOccurrence, log, oracle, random }) => {
  const backup = log.createBackup();
  clock.startTimer(
    () => {
      const keptIds = new Set(backup.map(entry => entry.change.id));
      const lost = log.listChanges().filter(change => !keptIds.has(change.id));
      lost.forEach(change => oracle.lostIds.add(change.id));
      countOccurrence('changesLostInRestores', lost.length);
      log.restoreBackup(backup);
    },
    random.drawInteger(1000, 60_000),
  );
};

export const FAULT_STEPS: [Step, weight: number][] = [
  [signIn, 2],
  [signOut, 2],
  [scheduleCrash, 5],
  [jumpClock, 6],
  [changeNetwork, 6],
  [toggleForeground, 2],
  [runBackgroundTask, 2],
  [changeRole, 3],
  [revokeAccess, 1],
  [scheduleRestore, 2],
];
