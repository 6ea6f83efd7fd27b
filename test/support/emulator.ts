import { EMULATOR_PORTS, LOOPBACK } from '../../dev/stack/addresses';

export async function emptyFirestore(projectId) {
  const url = `http://${LOOPBACK}:${EMULATOR_PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Could not empty ${projectId}: ${await response.text()}`);
}
