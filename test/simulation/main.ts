import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { runSimulation, type SimulationResult, sumStatistics } from './simulation';

const PROGRESS_INTERVAL = 1000;

const { values } = parseArgs({
  options: {
    'first-seed': { type: 'string', default: '1' },
    count: { type: 'string', default: '10000' },
    workers: { type: 'string', default: String(availableParallelism()) },
    // Set by the parent process only.
    'worker-index': { type: 'string' },
  },
});

function readPositiveInteger(name: 'first-seed' | 'count' | 'workers') {
  if (/^[1-9]\d*$/.test(values[name])) return Number(values[name]);
  console.error(`--${name} must be a positive integer, received ${values[name]}`);
  return process.exit(2);
}

const firstSeed = readPositiveInteger('first-seed');
const seedCount = readPositiveInteger('count');
const workerCount = Math.min(seedCount, readPositiveInteger('workers'));

async function runWorker(workerIndex: number) {
  for (let offset = workerIndex; offset < seedCount; offset += workerCount) {
    process.send!(await runSimulation(firstSeed + offset));
  }
}

async function runParent() {
  const results: SimulationResult[] = [];

  function recordResult(result: SimulationResult) {
    const [violation] = result.violations;
    if (violation) console.log(`seed ${result.seed}: ${violation.guarantee}: ${violation.message}`);
    if (results.push(result) % PROGRESS_INTERVAL === 0)
      console.log(`${results.length} of ${seedCount} seeds`);
  }

  await Promise.all(
    Array.from({ length: workerCount }, (_, index) => {
      const worker = fork(
        fileURLToPath(import.meta.url),
        [...process.argv.slice(2), `--worker-index=${index}`],
        { execArgv: [...process.execArgv, '--max-semi-space-size=64'] },
      );
      return once(worker.on('message', recordResult), 'close');
    }),
  );
  const passedCount = results.filter(result => result.violations.length === 0).length;
  console.table(sumStatistics(results));
  console.log(`${passedCount} of ${seedCount} seeds passed`);
  process.exitCode = passedCount === seedCount ? 0 : 1;
}

await (values['worker-index'] ? runWorker(Number(values['worker-index'])) : runParent());
