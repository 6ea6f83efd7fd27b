import type { Firestore } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '../../domain/time';
import type { SeedStation } from '../seed/stations';
import { writeAll } from '../seed/writeAll';
import { repeat } from './repeat';

const TICK_MS = 3000;
const LONGEST_ROUND_MS = 3 * MINUTE_MS;
const FEWEST_A_TICK = 10;
const SLOTS = 16;

/** Has the stations report in turn, each a battery up or down from before. */
export function keepStockMoving(db: Firestore, stations: readonly SeedStation[]): void {
  const queue = stations.filter(({ silent }) => !silent).map(({ id }) => db.collection('stations').doc(id));
  const perTick = Math.max(FEWEST_A_TICK, Math.ceil((queue.length * TICK_MS) / LONGEST_ROUND_MS));
  if (queue.length === 0) return;
  repeat(TICK_MS, async () => {
    const due = queue.splice(0, perTick);
    queue.push(...due);
    const reports = (await db.getAll(...due))
      .filter(({ exists }) => exists)
      .map((station) => {
        const before: number | null = station.get('chargedAvailable');
        const chargedAvailable = before === null ? null : Math.max(0, Math.min(SLOTS, before + randomInt(-1, 2)));
        return { id: station.id, chargedAvailable, updatedAt: new Date() };
      });
    await writeAll(db, 'stations', reports);
  });
}
