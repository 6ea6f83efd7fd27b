import { write } from './doubles/firestore';
import { phone } from './doubles/world';
import { happen, launch, quit, tap, type, wait } from './support/app';
import { addBooking, addRefund, addRide, HOUR, NEAR_EKKAMAI, NEAR_SIAM, NOW } from './support/records';
import { readAndTap, recordAt, sees, seesNo, sent, serve, standAt, typeCode } from './support/rider';

const HOLD = /we hold the deposit up to 24 hours/;

test('a bike that is not there is replaced, and the new plate is announced until it is dismissed', async () => {
  addBooking({ startAt: NOW + HOUR / 2 });
  function replace() {
    write('rentals/ride', { vehicleId: 'other', plate: '2ขข 5678', previousPlate: '1กก 1234' });
    return recordAt('rentals/ride');
  }
  serve({ reportBikeMissing: replace });
  await launch('pickup/ride');
  await tap('The bike isn’t here');
  await readAndTap('Report it missing');
  expect(sent('reportBikeMissing')).toMatchObject([{ vehicleId: 'bike' }]);
  sees(/Plate 2ขข 5678/);
  await quit();
  await launch();
  sees(/Look for plate 2ขข 5678, not 1กก 1234/);
  await tap('Close');
  await quit();
  await launch();
  seesNo(/Your bike has changed/);
});

test('Home announces a booking that we cancelled, with its refund, and not one that the rider did', async () => {
  addBooking({ state: 'cancelled', cancelReason: 'no_bike', cancelledAt: NOW });
  addRefund({ reason: 'cancelled', amountThb: 1250 });
  await launch();
  sees(/We cancelled your booking of City One.*on its way: 1,250.00 THB/);
  await happen(() => write('rentals/ride', { cancelReason: 'by_rider' }));
  seesNo(/We cancelled/);
});

test.each([
  ['pending', '', 'Checking payment', /^Cancelled|^Rent a/],
  ['pending', 'rentals/ride', 'Checking payment', /^Cancelled|^Rent a/],
  ['failed', '', 'Cancelled', /checking/i],
])('offline past the time to pay, with a %s payment, /%s says %s', async (status, link, shown, hidden) => {
  addBooking({ state: 'pending_payment' });
  write('payments/paid', { status });
  await launch();
  await quit();
  jest.setSystemTime(NOW + HOUR);
  phone.isConnected = false;
  await launch(link);
  sees(shown);
  seesNo(hidden);
});

test('Home warns as the due time nears', async () => {
  addRide();
  await launch();
  sees('2 free swaps left');
  seesNo(/Due in/);
  await happen(() => write('rentals/ride', { dueAt: NOW + 1.51 * HOUR }));
  sees(/Due in 1.h 30.min. After that, each day started costs 250.00 THB/);
});

test('Return keeps its charges live through the scan, to the second', async () => {
  addRide({ dueAt: NOW + 10_000 });
  await launch('return/ride');
  await tap('Scan the bike');
  sees(/Late fee: 0.00 THB/);
  await wait(11);
  sees(/Late fee, 1 day: 250.00 THB Deposit refund: 750.00 THB/);
});

describe('before the return scan', () => {
  beforeEach(() => addRide());

  test('a rider at the point is not warned, and the scan carries their position', async () => {
    standAt(NEAR_SIAM);
    serve({ returnRental: { reason: 'wrong_bike' } });
    await launch('return/ride');
    seesNo(HOLD);
    await tap('Scan the bike');
    await typeCode('Bike code or plate', '1234');
    expect(sent('returnRental')).toMatchObject([{ code: '1234', returnPointId: 'hub', position: NEAR_SIAM }]);
  });

  test('a fix that is good enough for no warning is sent, also when it cannot be renewed', async () => {
    standAt(NEAR_SIAM);
    serve({ returnRental: { reason: 'wrong_bike' } });
    await launch('return/ride');
    standAt(new Promise(() => undefined));
    await tap('Scan the bike');
    await wait(60);
    seesNo(HOLD);
    await typeCode('Bike code or plate', '1234');
    await wait(5);
    expect(sent('returnRental')).toMatchObject([{ position: NEAR_SIAM }]);
  });

  test.each([
    [/You are 6.1.km from this point/, () => standAt(NEAR_EKKAMAI)],
    [/We can’t tell where you are/, () => (phone.location.permission.riderAllows = false)],
    [/This point is closed/, () => write('pickupPoints/hub', { hours: '13:00-17:00' })],
  ])('the rider is told: %s', async (cause, given) => {
    given();
    await launch('return/ride');
    sees(cause);
    sees(HOLD);
  });
});

test('a past rental shows what was stored, where it went back, and each payment and refund', async () => {
  // By the clock it would be on time.
  addRide({ state: 'returned', returnedAt: NOW, extraFeeThb: 500, returnPointId: 'pier' });
  write('pickupPoints/pier', { brandId: 'volt', name: 'Sathorn pier', ...NEAR_SIAM, hours: '24/7' });
  write('payments/fee', { ...recordAt('payments/paid').record, purpose: 'swap_fee', amountThb: 40 });
  addRefund({ amountThb: 500, status: 'succeeded' });
  await launch('rentals/ride');
  for (const text of ['Late fee, 2 days', 'Sathorn pier', 'Rental and deposit', 'Swap fee', 'Deposit refund · sent'])
    sees(text);
});

test('a payout that needs an account is asked for on Home, and its number never reaches the device', async () => {
  write('accounts/rider', { payoutDueThb: 1000 });
  function save() {
    write('accounts/rider', { payoutAccount: { kind: 'promptpay', lastDigits: '121' } });
    return recordAt('accounts/rider');
  }
  serve({ setPayoutAccount: save });
  await launch();
  await tap(/We have 1,000.00 THB to send you/);
  await type('PromptPay number', '12345');
  await tap('Save');
  expect(sent('setPayoutAccount')).toEqual([]);
  await type('PromptPay number', '๑-2345-67890-12-1');
  await tap('Save');
  await wait(1);
  expect(sent('setPayoutAccount')).toEqual([{ payoutAccount: { kind: 'promptpay', number: '1234567890121' } }]);
  seesNo(/to send you/);
  expect([...phone.storage.values()].join()).not.toContain('1234567890121');
});

test('Help at pickup has the booking’s reference, and calls support', async () => {
  addBooking();
  await launch('pickup/ride');
  await tap('Help');
  sees('PICK-1');
  await tap(/^Call/);
  expect(phone.openURL).toHaveBeenCalledWith('tel:+6620000000');
});

test('the range is rounded', async () => {
  addRide();
  write('batteries/fitted', { estRangeKm: 26.400000000000002 });
  await launch('battery');
  sees(/^26.km$/);
});
