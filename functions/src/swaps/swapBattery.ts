import type { Input } from '../../../domain/callables';
import { Refusal } from '../../../domain/reasons';
import type { Account, Swap } from '../../../domain/records/rider';
import { nextSwapFeeThb, SWAP_HOLD_MS, swapObstacle } from '../../../domain/rentals/swaps';
import { isRiding } from '../../../domain/rentals/timing';
import { ownRecord } from '../accounts/account';
import type { Call } from '../context';
import { requireGateway } from '../payments/askGateway';
import { attemptInFlight } from '../payments/attempts';
import { metresFrom } from '../rentals/events';
import { openRentalOf } from '../rentals/lifecycle';
import { checkLimits, countUse, refuseWrongScan } from '../store/limits';
import type { UnitOfWork } from '../store/UnitOfWork';
import { completeSwap } from './completeSwap';
import { applySwapDeadline, cancelUnpaidSwap, holdBattery } from './holds';
import { scannedBattery, scannedStation } from './lookUp';

export async function swapBattery(
  unit: UnitOfWork,
  account: Account,
  input: Input<'swapBattery'>,
  call: Call,
): Promise<Swap> {
  const [rental] = await Promise.all([
    openRentalOf(unit, account),
    checkLimits(unit, ['wrongScans', account.id], ['swaps', account.id]),
  ]);
  if (!rental || !isRiding(rental)) throw new Refusal('not_riding');
  const [station, unpaid, oldBattery] = await Promise.all([
    scannedStation(unit, input),
    unit.get('swaps', rental.pendingSwapId),
    unit.get('batteries', rental.batteryId),
  ]);
  if (unpaid) await applySwapDeadline(unit, unpaid);

  if (!station) return refuseWrongScan(unit, account.id, 'wrong_station');
  const stationObstacle = swapObstacle(station, unit.now);
  if (stationObstacle) throw new Refusal(stationObstacle);
  const battery = await scannedBattery(unit, station.id, input.batteryCode);
  if (!battery) return refuseWrongScan(unit, account.id, 'wrong_battery');
  if (battery.chargePct === null) throw new Refusal('battery_not_ready');

  // The same battery again resumes its payment. Any other replaces the swap that waits.
  if (unpaid?.newBatteryId === battery.id && (await attemptInFlight(unit, unpaid.paymentId))) return unpaid;
  await cancelUnpaidSwap(unit, rental.pendingSwapId, 'cancelled');
  await countUse(unit, ['swaps', account.id]);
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
    distanceM: metresFrom(station, input.position),
    deadline: unit.now + SWAP_HOLD_MS,
    createdAt: unit.now,
  });
  const obstacle = await holdBattery(unit, swap);
  if (obstacle) throw new Refusal(obstacle);
  unit.update('rentals', rental, { pendingSwapId: swap.id });
  if (swap.feeThb === 0) await completeSwap(unit, swap);
  else requireGateway(call);
  return swap;
}

/** Gives up a swap that waits for its fee. One that has already ended is answered as it stands. */
export async function cancelSwap(unit: UnitOfWork, account: Account, { swapId }: Input<'cancelSwap'>): Promise<Swap> {
  const swap = await ownRecord(unit, account, 'swaps', swapId);
  await cancelUnpaidSwap(unit, swap.id, 'cancelled');
  return swap;
}
