import type { Query } from 'firebase-admin/firestore';
import type { Input } from '../../../domain/callables';
import { sameCode } from '../../../domain/codes';
import { Refusal } from '../../../domain/reasons';
import { isCharged } from '../../../domain/rentals/swaps';
import type { Collections } from '../store/collections';
import { idsWithCode } from '../store/idsWithCode';
import { storedForms } from '../store/storedForms';
import type { UnitOfWork } from '../store/UnitOfWork';

type Station = Collections['stations'];
type Battery = Collections['batteries'];

const MAX_SLOTS = 200;

async function stationOfBattery(unit: UnitOfWork, serial: string): Promise<Station | null> {
  const [battery] = await unit.find('batteries', (all) => all.where('serial', 'in', storedForms(serial)).limit(1));
  return unit.get('stations', battery?.stationId ?? null);
}

/** The station that has this code. Null when the scan is wrong; when our own record is at fault, it refuses. */
export async function scannedStation(unit: UnitOfWork, input: Input<'swapBattery'>): Promise<Station | null> {
  const expected = await unit.get('stations', input.stationId ?? null);
  if (expected && sameCode(input.stationCode, expected.qrCode)) return expected;

  const ids = await idsWithCode(unit.db.collection('stations'), 'qrCode', input.stationCode);
  const stations = (await Promise.all(ids.map((id) => unit.get('stations', id)))).filter((each) => each !== null);
  // A cabinet that has moved may leave its code on a row that is out of service.
  const station = stations.find(({ active }) => active !== false) ?? stations[0];
  if (station) return station;

  const isMalformed = ids.length > 0;
  const likeliest = (await stationOfBattery(unit, input.batteryCode)) ?? expected;
  if (isMalformed || (likeliest && !likeliest.qrCode)) throw new Refusal('station_not_ready');
  return null;
}

/** Of several rows with one serial: one whose charge can be read, then the latest to report, then the fullest. */
function currentRow(rows: Battery[]): Battery | undefined {
  return rows.sort(
    (a, b) =>
      Number(b.chargePct !== null) - Number(a.chargePct !== null) ||
      (b.updatedAt ?? 0) - (a.updatedAt ?? 0) ||
      (b.chargePct ?? 0) - (a.chargePct ?? 0),
  )[0];
}

/** A good battery's scan matches exactly and costs one read. Anything else is compared with the station's batteries. */
export async function scannedBattery(unit: UnitOfWork, stationId: string, code: string): Promise<Battery | undefined> {
  const inSlots = (all: Query): Query => all.where('stationId', 'in', storedForms(stationId)).limit(MAX_SLOTS);
  const exact = currentRow(await unit.find('batteries', (all) => inSlots(all).where('serial', '==', code)));
  if (exact && isCharged(exact)) return exact;
  return currentRow((await unit.find('batteries', inSlots)).filter(({ serial }) => sameCode(code, serial)));
}
