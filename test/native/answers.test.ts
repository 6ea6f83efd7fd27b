import { screen } from '@testing-library/react-native';
import { write } from './doubles/firestore';
import { server } from './doubles/world';
import { happen, launch, tap, type, wait } from './support/app';
import { addBooking, addRide, NEAR_SIAM, NOW } from './support/records';
import {
  holdUp,
  lost,
  openCheckout,
  readAndTap,
  recordAt,
  restartOffline,
  sees,
  seesNo,
  serve,
  stalled,
  standAt,
} from './support/rider';

const WAITING = { status: 'pending', qrPayload: '000201010212', createdAt: NOW };
const seesQr = () => expect(screen.getByRole('img', { name: 'PromptPay QR code' })).toBeOnTheScreen();
const after = (seconds, answer) => () => new Promise((resolve) => setTimeout(resolve, seconds * 1000, answer));

/** Makes a change that no listener hears of. */
const unheard = (path, fields) => () => {
  server.isStalled = true;
  write(path, fields);
  return recordAt(path);
};

function openPayment(fields) {
  addBooking({ state: 'pending_payment' });
  write('payments/paid', fields);
  return launch('checkout/rental/ride');
}

beforeEach(() => standAt(NEAR_SIAM));

describe('while the listeners are cut off', () => {
  test('a return shows, also after a restart', async () => {
    addRide();
    serve({ returnRental: unheard('rentals/ride', { state: 'returned', returnedAt: NOW }) });
    await launch('return/ride');
    await tap('Scan the bike');
    await holdUp('BIKE');
    sees('Bike returned');
    await restartOffline();
    sees('Ready to ride?');
  });

  test('a pickup shows, also after a restart', async () => {
    addBooking();
    serve({ confirmPickup: unheard('rentals/ride', { state: 'active', pickedUpAt: NOW }) });
    await launch('pickup/ride');
    await holdUp('BIKE');
    seesNo('Awaiting pickup');
    await restartOffline();
    sees('Riding');
  });

  test('a first booking shows its QR', async () => {
    await openCheckout();
    server.isStalled = true;
    addBooking({ state: 'pending_payment' });
    serve({ createRental: recordAt('rentals/ride'), recheckPayment: unheard('payments/paid', WAITING) });
    await readAndTap(/^Pay /);
    await wait(3);
    seesQr();
  });

  test('a retried payment shows its QR, and is not offered again once it is paid', async () => {
    await openPayment({ status: 'failed', failureReason: 'declined' });
    const second = { ...server.documents.get('payments/paid'), ...WAITING, failureReason: null };
    serve({
      startPayment: unheard('payments/second', second),
      recheckPayment: unheard('payments/second', { status: 'succeeded' }),
    });
    await readAndTap(/^Retry/);
    seesQr();
    await tap('Check again');
    sees('Checking your payment');
    await restartOffline();
    sees('Checking payment');
    seesNo(/^Pay /);
  });
});

test('a slow answer does not replace what a listener has brought since', async () => {
  await openPayment(WAITING);
  serve({ recheckPayment: after(2, recordAt('payments/paid')) });
  await tap('Check again');
  await happen(() => write('payments/paid', { status: 'failed', failureReason: 'declined' }));
  await wait(2);
  sees('Payment failed');
});

test('a cancel that only a listener confirms is followed by no toast', async () => {
  addBooking();
  serve({ cancelRental: stalled, getRequestOutcome: lost });
  await launch('rentals/ride');
  await tap('Cancel rental');
  await readAndTap('Yes, cancel it');
  await happen(() => write('rentals/ride', { state: 'cancelled', cancelReason: 'by_rider' }));
  await wait(21);
  seesNo(/connection/i);
});

test('a payout account that is refused after Back is shown as a toast', async () => {
  write('accounts/rider', { payoutDueThb: 1000 });
  serve({ setPayoutAccount: after(3, { reason: 'unexpected' }) });
  await launch();
  await tap(/to send you/);
  await type('PromptPay number', '0812345678');
  await tap('Save');
  await tap('Back');
  await wait(1);
  await wait(2);
  sees(/Something went wrong/);
});
