import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createServer } from 'node:net';

const STOP_WAIT_MS = 20_000;

/** A problem that the developer can fix. It is printed as one sentence, with no stack. */
export class SetupProblem extends Error {}

const running = new Set<ChildProcess>();
let leaving = false;

async function stop(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined) return;
  // Each child leads its own group, so this reaches its workers too, and reaches them once.
  const signal = (name: NodeJS.Signals): boolean => process.kill(-pid, name);
  const timer = setTimeout(signal, STOP_WAIT_MS, 'SIGKILL');
  signal('SIGINT');
  await once(child, 'exit');
  clearTimeout(timer);
}

export async function leave(exitCode: number): Promise<void> {
  if (leaving) return;
  leaving = true;
  await Promise.allSettled([...running].map(stop));
  process.exit(exitCode);
}

function fail(error: unknown): void {
  if (!leaving) console.error(error instanceof SetupProblem ? error.message : error);
  void leave(1);
}

/** Runs a launcher so that nothing it starts outlives it, however it ends. */
export function launch(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void leave(130));
  process.on('uncaughtException', fail);
  // npm runs scripts through a shell, which does not pass every signal on.
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && leave(130), 500).unref();
  main().catch(fail);
}

function track(child: ChildProcess): ChildProcess {
  running.add(child);
  return child.on('exit', () => running.delete(child));
}

export async function run([command = '', ...args]: string[], { quiet = false, cwd = '.' } = {}): Promise<void> {
  if (leaving) return;
  const child = track(
    spawn(command, args, { cwd, stdio: ['ignore', quiet ? 'ignore' : 'inherit', 'inherit'], detached: true }),
  );
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new SetupProblem(`${[command, ...args].join(' ')} failed.`);
}

/** Resolves once the service prints `ready`. Its output goes to .cache/NAME.log. */
export function startService(name: string, [command = '', ...args]: string[], ready: RegExp, cwd = '.'): Promise<void> {
  mkdirSync('.cache', { recursive: true });
  const logFile = `.cache/${name}.log`;
  const log = createWriteStream(logFile);
  return new Promise((resolve) => {
    if (leaving) return;
    const child = track(spawn(command, args, { cwd, stdio: ['ignore', 'pipe', 'pipe'], detached: true }));
    let recent = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => {
        log.write(text);
        if (ready.test(recent + text)) resolve();
        recent = (recent + text).slice(-1500);
      });
    }
    child.on('exit', () => fail(new SetupProblem(`${recent}\nThe ${name} stopped; see ${logFile}.`)));
  });
}

export async function requireFreePorts(ports: number[], host: string): Promise<void> {
  for (const port of ports) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new SetupProblem(`Port ${port} is busy: stop the program that uses it (another npm start?) and try again.`);
    });
    await once(probe.close(), 'close');
  }
}
