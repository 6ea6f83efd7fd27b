// Runs a suite that needs the emulators: tsx test/run.ts SUITE [options for the runner]
import { LOOPBACK } from '../dev/stack/addresses';
import { prepareBrowserRun } from '../dev/stack/browser';
import { checkEmulatorNeeds, startEmulators } from '../dev/stack/emulators';
import { launch, leave, run } from '../dev/stack/processes';

const RUNNERS = {
  emulator: ['npx', 'vitest', 'run', '--project', 'emulator', '--maxWorkers', '2'],
  e2e: ['npx', 'playwright', 'test'],
};

// A suite is over before Java's optimising compiler and concurrent collector earn back the time that they take.
process.env.JAVA_TOOL_OPTIONS = `-XX:TieredStopAtLevel=1 -XX:+UseSerialGC ${process.env.JAVA_TOOL_OPTIONS ?? ''}`;

launch(async () => {
  const [suite, ...options] = process.argv.slice(2);
  await checkEmulatorNeeds(LOOPBACK);
  await Promise.all([startEmulators(LOOPBACK), suite === 'e2e' && prepareBrowserRun('--no-minify')]);
  await run([...RUNNERS[suite], ...options]);
  await leave(0);
});
