import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { PROJECT_ID } from './addresses';
import { enterLocalEnvironment } from './environment';

/** The Admin SDK, on the emulators only. */
export function localAdmin(projectId = PROJECT_ID): App {
  enterLocalEnvironment();
  return getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
}
