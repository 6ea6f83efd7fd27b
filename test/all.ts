// Every check and suite. Those that keep only one core busy run side by side.
import { launch, leave, run } from '../dev/stack/processes';

async function inTurn(...scripts) {
  for (const script of scripts) await run(['npm', 'run', script]);
}

launch(async () => {
  await Promise.all([inTurn('check', 'test:unit'), inTurn('test:emulator')]);
  await inTurn('test:native', 'test:release', 'test:e2e');
  await leave(0);
});
