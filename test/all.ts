// Every check and suite. Jest keeps two cores busy by itself, and the others do so in pairs.
import { launch, leave, run } from '../dev/stack/processes';

async function runInTurn(...scripts) {
  for (const script of scripts) await run(['npm', 'run', script]);
}

launch(async () => {
  await Promise.all([runInTurn('test:emulator', 'test:e2e'), runInTurn('check', 'test:unit', 'test:release')]);
  await runInTurn('test:native');
  await leave(0);
});
