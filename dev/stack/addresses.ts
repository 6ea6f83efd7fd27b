import { REGION } from '../../domain/region';

export const PROJECT_ID = 'demo-paitor';
export const LOOPBACK = '127.0.0.1';

export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001, hub: 4400, logging: 4500 };
export const APP_PORT = 8081;
export const BACK_OFFICE_PORT = 8082;

export function functionUrl(name: string): string {
  return `http://${LOOPBACK}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${REGION}/${name}`;
}
