import { screen } from '@testing-library/react-native';
import { write } from './doubles/firestore';
import { events, phone, server } from './doubles/world';
import { happen, launch, setAppState, tap, wait } from './support/app';
import { addBooking, addRide, addSwap, HOUR, NOW } from './support/records';
import { readAndTap, recordAt, sees, seesNo, sent, serve } from './support/rider';

function openWaiting(payment) {
  addBooking({ state: 'pending_payment' });
  write('payments/paid', { status: 'pending', createdAt: NOW, ...payment });
  serve({ recheckPayment: () => recordAt('payments/paid') });
  return launch('checkout/rental/ride');
}

const change = (path, fields) => () => {
  write(path, fields);
  return recordAt(path);
};

describe('a PromptPay payment', () => {
  test('shows its amount and its time left by the server’s clock, and takes the code away at the end', async () => {
    server.clockAheadMs = 14 * 60_000;
    await openWaiting({ qrPayload: '000201010212' });
    expect(screen.getByRole('img', { name: 'PromptPay QR code' })).toBeOnTheScreen();
    await wait(15);
    sees('0:45 left');
    await wait(45);
    expect(screen.queryByRole('img', { name: 'PromptPay QR code' })).toBeNull();
    sees('The time to pay is up');
  });

  test.each([
    [`data:image/png;base64,${btoa('a picture')}`, 'a picture'],
    ['https://pay.example.com/qr', 'downloaded from https://pay.example.com/qr'],
  ])('saves %s among the photos', async (qrImageUrl, content) => {
    await openWaiting({ qrImageUrl });
    await tap('Save QR');
    expect(phone.photos.saved).toEqual([{ uri: expect.stringMatching(/\.png$/), content }]);
    sees(/^Saved/);
  });

  test('suggests a screenshot when saving is not allowed', async () => {
    phone.photos.permission.riderAllows = false;
    await openWaiting({ qrImageUrl: 'https://pay.example.com/qr' });
    await tap('Save QR');
    sees(/Take a screenshot/);
  });

  test('can be given up for a card, which is no failure', async () => {
    await openWaiting({ qrPayload: '000201010212' });
    const abandonPayment = change('payments/paid', { status: 'failed', failureReason: 'cancelled' });
    serve({ abandonPayment, startPayment: { reason: 'price_changed' } });
    await tap('Change method');
    seesNo('Payment failed');
    sees('Pay by 10:15 to keep it.');
    await tap(/^Card/, 'radio');
    await readAndTap('Pay 1,250.00 THB');
    expect(sent('startPayment')).toMatchObject([{ method: 'card', purpose: 'rental', targetId: 'ride' }]);
  });
});

test('the card page’s link back leads to the result, also when the webhook is lost', async () => {
  await openWaiting({ method: 'card', pageUrl: 'https://pay.example.com/1' });
  await wait(5);
  await tap('Open the payment page');
  expect(phone.openURL).toHaveBeenCalledWith('https://pay.example.com/1');
  function settle() {
    addBooking();
    return recordAt('payments/paid');
  }
  serve({ recheckPayment: settle });
  await happen(() => events.link.emit({ url: 'paitor://checkout/rental/ride' }));
  await setAppState('active');
  sees('Payment successful');
});

test('a gateway that is down is not called a wait for the rider', async () => {
  await openWaiting({ providerRef: '' });
  serve({ recheckPayment: { reason: 'gateway_no_answer' } });
  await tap('Check again');
  sees(/The payment provider isn’t answering/);
  seesNo(/Waiting for your payment|No connection/);
});

test('the rider’s own cancel is not an error', async () => {
  await openWaiting({ qrPayload: '000201010212' });
  serve({ cancelRental: change('rentals/ride', { state: 'cancelled', cancelReason: 'by_rider' }) });
  await tap('Cancel rental');
  await readAndTap('Yes, cancel it');
  sees('Rental cancelled');
  seesNo('This can no longer be paid');
});

test.each(['checkout/tip/ride', 'checkout/tip', 'checkout/extra'])('%s is not taken for the booking', async (link) => {
  addBooking({ state: 'pending_payment' });
  await launch(link);
  sees(/We can’t find that record/);
});

describe('a swap that waits for its fee', () => {
  beforeEach(async () => {
    addRide({ swapsUsed: 2, pendingSwapId: 'done' });
    addSwap();
    write('swaps/done', { state: 'pending_payment', feeThb: 40, deadline: NOW + HOUR / 12 });
    await launch('checkout/swap_fee/done');
  });

  test('can be cancelled, and then shows no gain and no fee', async () => {
    serve({ cancelSwap: change('swaps/done', { state: 'cancelled' }) });
    await tap('Cancel swap');
    await readAndTap('Yes, cancel it');
    sees('Swap cancelled');
    await tap('Go to Home');
    await wait(1);
    await tap('History', 'tab');
    await tap('Swaps', 'radio');
    seesNo(/98%|40.00/);
    await tap(/No battery was swapped/);
    seesNo(/98%|40.00/);
  });

  test('leads to a new scan when its battery has been taken', async () => {
    serve({ startPayment: { reason: 'battery_taken' } });
    await readAndTap('Pay 40.00 THB');
    await tap('Scan again');
    sees(/Step 1 of 2/);
  });
});
