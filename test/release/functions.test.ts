import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { enterLocalEnvironment } from '../../dev/stack/environment';
import { CALLABLE_INPUTS } from '../../domain/callables';
import { bundleFunctions, NOT_FOR_PRODUCTION } from '../../scripts/functions-bundle';

// Outside the checkout, so that it can borrow no package from it.
const folder = mkdtempSync(join(tmpdir(), 'paitor functions '));
let deployed;

beforeAll(() => {
  enterLocalEnvironment();
  execFileSync('npm', ['run', 'build:functions', '--', folder]);
  execFileSync('npm', ['ci', '--prefix', folder, '--no-audit', '--no-fund', '--prefer-offline'], {
    stdio: 'pipe',
  });
  deployed = createRequire(import.meta.url)(folder);
});
afterAll(() => rmSync(folder, { recursive: true }));

it('installs and loads on its own, with every callable, the webhook and the schedules', () => {
  expect(Object.keys(deployed).sort()).toEqual(
    [...Object.keys(CALLABLE_INPUTS), 'paymentWebhook', 'sweep', 'packStations'].sort(),
  );
});

it('caps the instances of every function, as a new project’s quota needs', () => {
  for (const [name, { __endpoint }] of Object.entries(deployed))
    expect(__endpoint.maxInstances, name).toBeLessThanOrEqual(10);
});

it('installs exactly the versions that the tests ran on', () => {
  const versions = (root) =>
    Object.entries(JSON.parse(readFileSync(join(root, 'package-lock.json'), 'utf8')).packages).map(
      ([path, { version }]) => `${path}@${version}`,
    );
  const { dependencies } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const declared = Object.entries(dependencies).map(([name, version]) => `node_modules/${name}@${version}`);
  expect(versions(folder)).toEqual(expect.arrayContaining(declared));
  expect(versions('.')).toEqual(expect.arrayContaining(versions(folder)));
});

it('holds nothing from dev/ or test/, and cannot be built with any', async () => {
  expect(readFileSync(join(folder, 'index.js'), 'utf8').match(/^\/\/ (dev|test)\/.*/gm)).toBeNull();
  await expect(bundleFunctions('dev/backend/index.ts', folder, NOT_FOR_PRODUCTION)).rejects.toThrow('FakeGateway');
});

it.each([
  [
    'createRental',
    { requestId: 'request-1', planId: 'a', pickupPointId: 'b', startAt: null, method: 'card', totalThb: 1 },
    'payments_unavailable',
  ],
  ['sendSignInCode', { phone: '0812345678', language: 'th' }, 'sms_unavailable'],
  ['sendPasswordReset', { email: 'a@example.com', language: 'th' }, 'mail_unavailable'],
])('refuses %s until its adapter is wired in', async (name, data, reason) => {
  expect(await deployed[name].run({ data, auth: { uid: 'rider' }, rawRequest: { headers: {} } })).toEqual({ reason });
});
