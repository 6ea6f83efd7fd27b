// Runs the suites that need the emulators: tsx test/run.ts SUITE... [options for the runner]
import { LOOPBACK } from '../dev/stack/addresses';
import { prepareBrowserRun } from '../dev/stack/browser';
import { checkEmulatorNeeds, startEmulators } from '../dev/stack/emulators';
import { launch, leave, run } from '../dev/stack/processes';

const RUNNERS = {
  emulator: ['npx', 'vitest', 'run', '--project', 'emulator'],
  e2e: ['npx', 'playwright', 'test'],
};

launch(async () => {
  const args = process.argv.slice(2);
  const suites = args.filter((arg) => arg in RUNNERS);
  await checkEmulatorNeeds(LOOPBACK);
  await Promise.all([startEmulators(LOOPBACK), suites.includes('e2e') && prepareBrowserRun()]);
  for (const suite of suites) await run([...RUNNERS[suite], ...args.filter((arg) => !suites.includes(arg))]);
  await leave(0);
});
