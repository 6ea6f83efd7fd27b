import { spawnSync } from 'node:child_process';
import { copyFileSync, writeFileSync } from 'node:fs';
import { bundleFunctions } from '../../scripts/functions-bundle';
import { EMULATOR_PORTS, LOOPBACK, PROJECT_ID } from './addresses';
import { enterLocalEnvironment } from './environment';
import { requireFreePorts, SetupProblem, startService } from './processes';
import { findProgram } from './programs';

// Firebase wants the rules and the functions inside its project folder, and leaves its logs there.
const FOLDER = '.cache/emulators';

export async function checkEmulatorNeeds(host: string): Promise<void> {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem('The Firestore emulator needs Java: install Java 11 or later and try again.');
  }
  await requireFreePorts(Object.values(EMULATOR_PORTS), host);
}

export async function startEmulators(host: string): Promise<void> {
  enterLocalEnvironment();
  await bundleFunctions('dev/backend/index.ts', `${FOLDER}/functions`);
  copyFileSync('firestore.rules', `${FOLDER}/firestore.rules`);
  const { auth, firestore, functions } = EMULATOR_PORTS;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: auth },
      firestore: { host, port: firestore },
      functions: { host, port: functions },
      hub: { host: LOOPBACK },
      ui: { enabled: false },
      // Each test file works in a project of its own.
      singleProjectMode: false,
    },
  };
  writeFileSync(`${FOLDER}/firebase.json`, JSON.stringify(config));

  // Version 15 needs Java 21.
  const firebase = findProgram('firebase') ? ['firebase'] : ['npx', '--yes', 'firebase-tools@14.27.0'];
  const command = [...firebase, 'emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  await startService('emulators', command, /All emulators ready/, FOLDER);
}

export async function emptyFirestore(projectId: string): Promise<void> {
  const url = `http://${LOOPBACK}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Could not empty ${projectId}: ${await response.text()}`);
}
