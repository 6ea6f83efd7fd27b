// Plain JavaScript with no imports from packages, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed-from';
// An npm pack archive has no lock file.
const hasLock = existsSync('package-lock.json');
const fingerprint = () => createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!hasLock || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint()) {
  // All on standard error, so that the output of the command that follows can be piped.
  console.error('Installing packages…');
  const { status } = spawnSync(`npm ${hasLock ? 'ci' : 'install'} --include=dev`, {
    stdio: ['inherit', process.stderr, process.stderr],
    shell: true,
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(STAMP, fingerprint());
}
