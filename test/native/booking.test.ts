import { screen } from '@testing-library/react-native';
import { write } from './doubles/firestore';
import { happen, launch, quit, tap, wait } from './support/app';
import { addBooking, HOUR, NEAR_SIAM, NOW } from './support/records';
import { book, openCheckout, readAndTap, recordAt, sees, seesNo, sent, serve, standAt } from './support/rider';

const CHIANG_MAI = { lat: 18.79, lng: 98.98 };
const NIMMAN = { brandId: 'volt', name: 'Nimman', addressEn: '1 Nimman Road', lat: 18.799, lng: 98.968 };

describe('the pickup point', () => {
  beforeEach(() => write('pickupPoints/nimman', { ...NIMMAN, hours: '13:00-17:00' }));

  test('is the one near the rider, with the first start at which it is open', async () => {
    standAt(CHIANG_MAI);
    await launch('models/city');
    for (const text of ['Pick up at Nimman', /1.6.km · Closed · opens 13:00/, 'Start 10 Mar 2027 13:00']) sees(text);
    await tap(/^Start 10 Mar/);
    await tap('Later', 'radio');
    expect(screen.getAllByText(/^\d\d:00$/).map(({ children }) => children[0])).toEqual(['14:00', '15:00', '16:00']);
  });

  test('follows the rider to another city, unless they chose it', async () => {
    await openCheckout();
    await quit();
    standAt(CHIANG_MAI);
    await launch('models/city');
    await tap(/^Pick up at Nimman/);
    await tap(/Siam hub/, 'radio');
    await tap('Continue');
    await quit();
    await launch('models/city');
    sees('Pick up at Siam hub');
  });

  test('is not guessed for a rider who is near none, and Checkout says how far the chosen one is', async () => {
    standAt({ lat: 7.89, lng: 98.3 });
    await launch('models/city');
    seesNo('Continue');
    await tap('Choose a pickup point');
    await tap(/1 Nimman Road/, 'radio');
    await tap('Continue');
    sees(/This pickup point is 1,215.km from you/);
  });
});

test('a plan says how long it is', async () => {
  const terms = { priceThb: 600, depositThb: 1000, includedSwaps: 5, swapFeeThb: 40 };
  write('plans/long-weekend', { modelId: 'city', kind: 'daily', days: 3, ...terms });
  await launch('models/city');
  expect(screen.getAllByRole('radio', { name: /Daily/ })).toHaveLength(1);
  sees('3 days');
});

describe('a later start', () => {
  beforeEach(async () => {
    standAt(NEAR_SIAM);
    await launch('models/city');
    await tap(/^Start 10 Mar/);
    for (const choice of ['Later', '15:00']) await tap(choice, 'radio');
    await tap('Done');
  });

  test('is still there on Back after a decline, when nothing is held any more', async () => {
    function decline() {
      addBooking({ state: 'pending_payment', vehicleId: null });
      write('payments/paid', { status: 'failed', failureReason: 'declined' });
      return recordAt('rentals/ride');
    }
    serve({ createRental: decline });
    await tap('Continue');
    await readAndTap(/^Pay /);
    sees('Payment failed');
    sees('Nothing is held for you now. You can try again until 10:15.');
    seesNo(/to keep it/);
    await tap('Back');
    await wait(1);
    sees('Start 10 Mar 2027 15:00');
  });

  test('that has passed gives way to the earliest, and says so', async () => {
    await quit();
    jest.setSystemTime(NOW + 48 * HOUR);
    serve({ createRental: { reason: 'no_bike' } });
    await launch('models/city');
    sees(/The start you chose is no longer on offer/);
    await tap('Continue');
    await readAndTap(/^Pay /);
    expect(sent('createRental')).toMatchObject([{ startAt: null }]);
  });

  test('is not carried into the next booking once it is paid', async () => {
    await happen(addBooking);
    sees('Start 10 Mar 2027 10:30');
  });
});

test('a second tap on Continue does not land on Pay', async () => {
  await openCheckout();
  await wait(0.35);
  await tap(/^Pay /);
  expect(sent('createRental')).toEqual([]);
});

test.each([
  ['no_bike', /run out at this point/, 'Change the booking', 'Pick up at Siam hub'],
  ['licence_expired', /licence has expired/, 'Edit details', 'Driving licence number'],
  ['id_in_use', /Contact support/, 'Help', 'Call 02 000 0000'],
])('the refusal %s stays on the page, with its next step', async (reason, message, step, next) => {
  serve({ createRental: { reason } });
  await book();
  await wait(30);
  sees(message);
  await tap(step);
  await wait(1);
  sees(next);
});
