import { newAccount } from '../../../domain/records/rider';
import { write } from '../doubles/firestore';
import { phone } from '../doubles/world';

export const NOW = Date.parse('2027-03-10T10:00:00+07:00');
export const HOUR = 3_600_000;
export const NEAR_SIAM = { lat: 13.744, lng: 100.532 };
export const NEAR_EKKAMAI = { lat: 13.72, lng: 100.583 };

const owned = { userId: 'rider', createdAt: NOW - HOUR };
const terms = { priceThb: 250, depositThb: 1000, includedSwaps: 2, swapFeeThb: 40 };
const pickupPoint = { id: 'hub', brandId: 'volt', name: 'จุดรับรถสยาม', nameEn: 'Siam hub', ...NEAR_SIAM, hours: '24/7' };

export function addStation(id, fields) {
  const usual = { address: 'กรุงเทพมหานคร', hours: '24/7', chargedAvailable: 5, updatedAt: NOW };
  write(`stations/${id}`, { name: id, qrCode: `ST-${id}`, ...usual, ...fields });
}

/** A signed-in rider with no rental, one model for rent and three stations. */
export function seed() {
  phone.signedInAs = 'rider';
  write('users/rider', {
    fullName: 'Test Rider',
    phone: '+66812345678',
    idNumber: 'AB1234567',
    licenceNo: '12345678',
    licenceExpiry: null,
    language: 'en',
    notifications: true,
  });
  write('accounts/rider', newAccount('rider'));
  write('brands/volt', { name: 'Volt', active: true });
  write('models/city', { brandId: 'volt', name: 'City One', rangeKm: 80, topSpeedKmh: 70 });
  write('plans/daily', { modelId: 'city', kind: 'daily', days: 1, ...terms });
  write('pickupPoints/hub', pickupPoint);
  addStation('siam', { name: 'สยาม', nameEn: 'Siam', lat: 13.7456, lng: 100.5341 });
  addStation('asok', { name: 'อโศก', nameEn: 'Asok', lat: 13.737, lng: 100.5603 });
  addStation('ekkamai', { name: 'เอกมัย', nameEn: 'Ekkamai', lat: 13.7195, lng: 100.5851 });
}

/** Picked up an hour ago, and due at 09:00 tomorrow. */
export function addRide(fields = {}) {
  write('batteries/fitted', { serial: 'BAT-1', chargePct: 64, estRangeKm: 51, updatedAt: NOW });
  write('payments/paid', {
    ...owned,
    rentalId: 'ride',
    swapId: null,
    amountThb: 1250,
    refundedThb: 0,
    purpose: 'rental',
    method: 'promptpay',
    status: 'succeeded',
    providerRef: 'REF-1',
    failureReason: null,
    unusedReason: null,
    qrPayload: null,
    pageUrl: null,
    checkAt: null,
  });
  write('rentals/ride', {
    ...owned,
    ...terms,
    state: 'active',
    planId: 'daily',
    planKind: 'daily',
    lateFeePerDayThb: 250,
    modelId: 'city',
    modelName: 'City One',
    photoUrl: null,
    pickupPointId: 'hub',
    pickupPoint,
    returnPointId: null,
    pickupCode: 'PICK-1',
    vehicleId: 'bike',
    plate: '1กก 1234',
    batteryId: 'fitted',
    startAt: NOW - HOUR,
    dueAt: NOW + 23 * HOUR,
    paymentDeadline: NOW + HOUR / 4,
    pickedUpAt: NOW - HOUR,
    returnedAt: null,
    odoStartKm: 100,
    odoEndKm: null,
    swapsUsed: 0,
    pendingSwapId: null,
    extraFeeThb: 0,
    owedThb: 0,
    paymentId: 'paid',
    extraPaymentId: null,
    cancelReason: null,
    reviewFlags: [],
    co2Pending: false,
    ...fields,
  });
}

/** Paid, and starting at 15:00 today. */
export function addBooking(fields = {}) {
  addRide({
    state: 'paid',
    startAt: NOW + 5 * HOUR,
    dueAt: NOW + 29 * HOUR,
    pickedUpAt: null,
    batteryId: null,
    ...fields,
  });
}

export function addSwap() {
  write('swaps/done', {
    ...owned,
    rentalId: 'ride',
    state: 'completed',
    stationId: 'siam',
    station: { name: 'สยาม', nameEn: 'Siam' },
    oldBatteryId: 'spent',
    newBatteryId: 'fitted',
    newSerial: 'BAT-1',
    oldPct: 12,
    newPct: 98,
    feeThb: 0,
    deadline: NOW,
    paymentId: null,
  });
}

export function addRefund(fields = {}) {
  const refund = { rentalId: 'ride', paymentId: 'paid', amountThb: 1000, reason: 'deposit', status: 'pending' };
  write('refunds/back', { ...owned, ...refund, ...fields });
}

export function addSavings() {
  const savings = { km: 42, kgAvoided: 1.5, fuelSavedThb: 30 };
  write('co2Records/credit', { ...owned, ...savings, rentalId: 'ride', periodMonth: '2027-03' });
  write('accounts/rider', { savingsByMonth: { '2027-03': savings } });
}
