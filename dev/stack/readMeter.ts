import type { Page, Request } from '@playwright/test';
import { EMULATOR_PORTS } from './addresses';

/** Their rules look up the rider's account, which is billed as a read. */
const LOOKED_UP =
  /"(users|batteries|rentals|payments|refunds|payouts|swaps|co2Records)"|\/(users|batteries|rentals|payments|swaps)\//;
const DOCUMENT_CHANGE = /"documentChange"[^]*?"targetIds":\s*\[([^\]]*)\]/g;

interface Target {
  targetId: number;
}

interface Traffic {
  /** As Firestore bills them: each document, each look-up in a rule, and one for a request that finds nothing. */
  reads: number;
  bytes: number;
}

/** The listeners and one-off reads that a request on Firestore's channel opens. */
export function targetsOf(request: Request): Target[] {
  if (!request.url().includes('Firestore/Listen/')) return [];
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([key]) => key.endsWith('__data__'))
    .flatMap(([, data]) => JSON.parse(data).addTarget ?? []);
}

/** Meters a page from its next load. Each call of the result gives the traffic since the call before. */
export async function meterReads(page: Page): Promise<() => Promise<Traffic>> {
  let targets: Target[] = [];
  let bytes = 0;
  page.on('request', (request) => targets.push(...targetsOf(request)));

  const toFirestore = new Set<string>();
  const session = await page.context().newCDPSession(page);
  session.on('Network.requestWillBeSent', ({ requestId, request }) => {
    if (request.url.includes(`:${EMULATOR_PORTS.firestore}/`)) toFirestore.add(requestId);
  });
  session.on('Network.dataReceived', ({ requestId, dataLength }) => {
    if (toFirestore.has(requestId)) bytes += dataLength;
  });
  await session.send('Network.enable');

  // The channel's answers are streamed, so they can only be seen where the SDK parses them.
  await page.addInitScript(`{
    const parse = JSON.parse;
    window.channelMessages = [];
    JSON.parse = (text, ...rest) => {
      if (String(text).includes('"documentChange"')) channelMessages.push(text);
      return parse(text, ...rest);
    };
  }`);

  return async () => {
    const changes = [...(await page.evaluate<string>('channelMessages.splice(0).join()')).matchAll(DOCUMENT_CHANGE)];
    const answered = changes.flatMap(([, ids = '']) => ids.split(',').map(Number));
    const empty = targets.filter(({ targetId }) => !answered.includes(targetId));
    const lookUps = targets.filter((target) => LOOKED_UP.test(JSON.stringify(target)));
    const traffic = { reads: answered.length + empty.length + lookUps.length, bytes };
    targets = [];
    bytes = 0;
    return traffic;
  };
}
