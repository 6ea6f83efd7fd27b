import type { Input } from '../../../domain/callables';
import { sameCode } from '../../../domain/codes';
import { Refusal } from '../../../domain/reasons';
import type { Battery } from '../../../domain/records/back-office';
import type { Swap } from '../../../domain/records/rider';
import { nextSwapFeeThb, stationObstacle, SWAP_HOLD_MS } from '../../../domain/rentals/swaps';
import { isRiding } from '../../../domain/rentals/timing';
import { riderAction } from '../accounts/riderAction';
import type { Call } from '../context';
import { requireGateway } from '../payments/askGateway';
import { attemptInFlight } from '../payments/attempts';
import { openRentalOf } from '../rentals/lifecycle';
import { scanAllowance } from '../store/limits';
import type { Work } from '../store/Work';
import { completeSwap } from './completeSwap';
import { cancelSwap, catchUpSwap, holdBattery } from './holds';

const MAX_SLOTS = 200;

/** A scan matches exactly and costs one read. A typed serial is compared with the station's batteries. */
async function batteryAt(work: Work, stationId: string, code: string): Promise<Battery | undefined> {
  const [scanned] = await work.find('batteries', (all) =>
    all.where('stationId', '==', stationId).where('serial', '==', code).limit(1),
  );
  if (scanned) return scanned;
  const inSlots = await work.find('batteries', (all) => all.where('stationId', '==', stationId).limit(MAX_SLOTS));
  return inSlots.find(({ serial }) => sameCode(code, serial));
}

export function swapBattery(call: Call, input: Input<'swapBattery'>): Promise<Swap> {
  return riderAction(call, input, 'swaps', async (work, account) => {
    const [rental, station] = await Promise.all([openRentalOf(work, account), work.get('stations', input.stationId)]);
    if (!rental || !isRiding(rental)) throw new Refusal('not_riding');
    const [unpaid, oldBattery] = await Promise.all([
      work.get('swaps', rental.pendingSwapId),
      work.get('batteries', rental.batteryId),
    ]);
    if (unpaid && (await attemptInFlight(work, (await catchUpSwap(work, unpaid)).paymentId))) return unpaid;

    const wrongScan = await scanAllowance(work, account.id);
    if (!station || !sameCode(input.stationCode, station.qrCode)) return wrongScan('wrong_station');
    const shut = stationObstacle(station.hours, station.chargedAvailable, work.now);
    if (shut) throw new Refusal(shut);
    const battery = await batteryAt(work, station.id, input.batteryCode);
    if (!battery) return wrongScan('wrong_battery');

    await cancelSwap(work, rental.pendingSwapId, 'cancelled');
    const swap = work.put('swaps', {
      id: work.newId('swaps'),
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
      deadline: work.now + SWAP_HOLD_MS,
      createdAt: work.now,
    });
    const obstacle = await holdBattery(work, swap);
    if (obstacle) throw new Refusal(obstacle);
    work.change('rentals', rental, { pendingSwapId: swap.id });
    if (swap.feeThb === 0) await completeSwap(work, swap);
    else requireGateway(call);
    return swap;
  });
}
