// Every check and suite, in two lanes that together keep two cores busy.
import { launch, leave, run } from '../dev/stack/processes';

// Babel and ESLint make much short-lived garbage, and no core is free to help collect it.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 --v8-pool-size=1 ${process.env.NODE_OPTIONS ?? ''}`;

async function runInTurn(command, scripts) {
  for (const script of scripts) await run([...command, script]);
}

launch(async () => {
  await Promise.all([
    runInTurn(['npm', 'run'], ['test:emulator', 'test:e2e']),
    // Those wait on a real clock, so these give way to them.
    runInTurn(['nice', 'npm', 'run'], ['check', 'test:unit', 'test:release', 'test:native']),
  ]);
  await leave(0);
});
