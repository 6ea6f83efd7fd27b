// Every check and suite. Those that leave a core idle share their time with another.
import { launch, leave, run } from '../dev/stack/processes';

const npmRun = (script) => run(['npm', 'run', script]);

launch(async () => {
  await Promise.all([npmRun('check').then(() => npmRun('test:unit')), npmRun('test:emulator')]);
  await npmRun('test:native');
  // The browser tests wait on a real clock, so the bundling gives way to them.
  await Promise.all([npmRun('test:e2e'), run(['nice', 'npm', 'run', 'test:release'])]);
  await leave(0);
});
