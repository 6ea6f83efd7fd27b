import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { drawArtwork } from '../seed/artwork';
import { LOOPBACK } from './addresses';
import { enterLocalEnvironment } from './environment';
import { run } from './processes';
import { findChromium, findProgram } from './programs';

async function installChromium(): Promise<void> {
  if (findChromium()) return;
  if (process.getuid?.() !== 0 || !findProgram('apt-get')) return run(['npx', 'playwright', 'install', 'chromium']);
  await run(['apt-get', 'update', '-qq']);
  // What it recommends is for a desktop: printing, power management and notifications.
  const install = ['apt-get', 'install', '-y', '-qq', '--no-install-recommends', 'chromium-headless-shell'];
  await run(['env', 'DEBIAN_FRONTEND=noninteractive', ...install]);
}

/** Resolves to its address. */
export async function serveBuild(folder: string): Promise<string> {
  const server = createServer(sirv(folder, { single: true, dotfiles: true, maxAge: 3600 }));
  await once(server.listen(0, LOOPBACK), 'listening');
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

/** Gets a browser, and serves an optimised web build of the local app at the address in APP_URL. */
export async function prepareBrowserRun(...exportOptions: string[]): Promise<void> {
  enterLocalEnvironment();
  drawArtwork();
  await Promise.all([
    installChromium(),
    run(['npx', 'expo', 'export', '--platform', 'web', ...exportOptions], { quiet: true, cwd: 'dev/app' }),
  ]);
  process.env.APP_URL = await serveBuild('dev/app/dist');
}
