import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const BINARIES: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform} ${process.arch}`];

/** Whether npm has a Hermes VM for this machine. */
export const hasHermes = binary !== undefined;

// This VM is older than the one in React Native, and lacks classes, block scopes, the u flag and `at`.
const PLUGINS = [
  require.resolve('@babel/plugin-transform-classes'),
  require.resolve('@babel/plugin-transform-block-scoping'),
  require.resolve('@babel/plugin-transform-unicode-regex'),
];
const AT = `Object.defineProperty(Array.prototype, 'at', { value(i) { return this[i < 0 ? this.length + i : i]; } });`;

function compile(file: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [file],
    bundle: true,
    write: false,
    globalName: 'program',
    target: 'es2020',
    supported: { 'async-await': false },
  });
  const options = {
    plugins: PLUGINS,
    configFile: false,
    babelrc: false,
    compact: false,
    sourceType: 'script',
  } as const;
  return `${AT}\n${transformSync(outputFiles[0]?.text ?? '', options)?.code}`;
}

function run(program: string, input: unknown, flags: string[]): { stdout: string; stderr: string } {
  if (!binary) throw new Error(`npm has no Hermes VM for ${process.platform} on ${process.arch}.`);
  const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), binary);
  const folder = mkdtempSync(join(tmpdir(), 'paitor-hermes-'));
  const script = join(folder, 'program.js');
  const asLiteral = JSON.stringify(JSON.stringify(input));
  writeFileSync(script, `${program}\nprint(JSON.stringify(program.main(JSON.parse(${asLiteral}))));`);
  const ran = spawnSync(hermes, ['-O', '-w', ...flags, script], { encoding: 'utf8', maxBuffer: Infinity });
  rmSync(folder, { recursive: true });
  if (ran.status !== 0) throw ran.error ?? new Error(`Hermes failed: ${ran.stderr}`);
  return ran;
}

/** Gives the `main` that a file exports as a function that runs in a new Hermes VM. Input and output pass as JSON. */
export function inHermes<Input, Output>(file: string): (input: Input) => Output {
  const program = compile(file);
  return (input) => JSON.parse(run(program, input, []).stdout);
}

/** The same, but gives the memory that is still held at the end. Long strings and typed arrays are outside the heap. */
export function bytesHeldInHermes<Input>(file: string): (input: Input) => number {
  const program = compile(file);
  return (input) => {
    const { stderr } = run(program, input, ['-gc-print-stats', '-gc-before-stats']);
    return Number(/"Allocated bytes": (\d+)/.exec(stderr)?.[1]) + Number(/"Malloc size": (\d+)/.exec(stderr)?.[1]);
  };
}
