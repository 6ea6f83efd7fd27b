import type { Input } from '../../../domain/callables';
import { sameCode } from '../../../domain/codes';
import { Refusal } from '../../../domain/reasons';
import type { Battery } from '../../../domain/records/back-office';
import type { Swap } from '../../../domain/records/rider';
import { nextSwapFeeThb, stationObstacle, SWAP_HOLD_MS } from '../../../domain/rentals/swaps';
import { isRiding } from '../../../domain/rentals/timing';
import { runIdempotent } from '../accounts/runIdempotent';
import type { Call } from '../context';
import { requireGateway } from '../payments/askGateway';
import { attemptInFlight } from '../payments/attempts';
import { openRentalOf } from '../rentals/lifecycle';
import { checkScanLimit } from '../store/limits';
import type { UnitOfWork } from '../store/UnitOfWork';
import { completeSwap } from './completeSwap';
import { cancelUnpaidSwap, applySwapDeadline, holdBattery } from './holds';

const MAX_SLOTS = 200;

/** A scan matches exactly and costs one read. A typed serial is compared with the station's batteries. */
async function batteryAt(unit: UnitOfWork, stationId: string, code: string): Promise<Battery | undefined> {
  const [scanned] = await unit.find('batteries', (all) =>
    all.where('stationId', '==', stationId).where('serial', '==', code).limit(1),
  );
  if (scanned) return scanned;
  const inSlots = await unit.find('batteries', (all) => all.where('stationId', '==', stationId).limit(MAX_SLOTS));
  return inSlots.find(({ serial }) => sameCode(code, serial));
}

export function swapBattery(call: Call, input: Input<'swapBattery'>): Promise<Swap> {
  return runIdempotent(call, input, 'swaps', async (unit, account) => {
    const [rental, station] = await Promise.all([openRentalOf(unit, account), unit.get('stations', input.stationId)]);
    if (!rental || !isRiding(rental)) throw new Refusal('not_riding');
    const [unpaid, oldBattery] = await Promise.all([
      unit.get('swaps', rental.pendingSwapId),
      unit.get('batteries', rental.batteryId),
    ]);
    if (unpaid && (await attemptInFlight(unit, (await applySwapDeadline(unit, unpaid)).paymentId))) return unpaid;

    const refuseScan = await checkScanLimit(unit, account.id);
    if (!station || !sameCode(input.stationCode, station.qrCode)) return refuseScan('wrong_station');
    const shut = stationObstacle(station.hours, station.chargedAvailable, unit.now);
    if (shut) throw new Refusal(shut);
    const battery = await batteryAt(unit, station.id, input.batteryCode);
    if (!battery) return refuseScan('wrong_battery');

    await cancelUnpaidSwap(unit, rental.pendingSwapId, 'cancelled');
    const swap = unit.put('swaps', {
      id: unit.newId('swaps'),
      userId: account.id,
      rentalId: rental.id,
      state: 'pending_payment',
      stationId: station.id,
      station: { name: station.name, nameEn: station.nameEn ?? null },
      oldBatteryId: rental.batteryId,
      oldPct: oldBattery?.chargePct ?? null,
      newBatteryId: battery.id,
      newSerial: battery.serial,
      newPct: battery.chargePct,
      feeThb: nextSwapFeeThb(rental),
      paymentId: null,
      deadline: unit.now + SWAP_HOLD_MS,
      createdAt: unit.now,
    });
    const obstacle = await holdBattery(unit, swap);
    if (obstacle) throw new Refusal(obstacle);
    unit.update('rentals', rental, { pendingSwapId: swap.id });
    if (swap.feeThb === 0) await completeSwap(unit, swap);
    else requireGateway(call);
    return swap;
  });
}
