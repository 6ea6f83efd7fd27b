import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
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

/** Gives the `main` that a file exports as a function that runs in a new Hermes VM. Input and output pass as JSON. */
export function inHermes<Input, Output>(file: string): (input: Input) => Output {
  if (!binary) throw new Error(`npm has no Hermes VM for ${process.platform} on ${process.arch}.`);
  const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), binary);
  const program = compile(file);
  return (input) => {
    const folder = mkdtempSync(join(tmpdir(), 'paitor-hermes-'));
    const script = join(folder, 'program.js');
    const asLiteral = JSON.stringify(JSON.stringify(input));
    try {
      writeFileSync(script, `${program}\nprint(JSON.stringify(program.main(JSON.parse(${asLiteral}))));`);
      return JSON.parse(execFileSync(hermes, ['-O', '-w', script], { encoding: 'utf8', maxBuffer: Infinity }));
    } finally {
      rmSync(folder, { recursive: true });
    }
  };
}
