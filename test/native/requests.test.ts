import { screen } from '@testing-library/react-native';
import { write } from './doubles/firestore';
import { events, phone, server } from './doubles/world';
import { happen, launch, quit, setAppState, setConnected, tap, wait } from './support/app';
import { addBooking, addRide, addSwap, NEAR_EKKAMAI, NEAR_SIAM, NOW } from './support/records';
import {
  book,
  crashed,
  holdUp,
  lost,
  readAndTap,
  recordAt,
  sees,
  seesNo,
  sent,
  serve,
  stalled,
  standAt,
} from './support/rider';

const NO_CONNECTION = 'No connection, try again';
const FINDING_OUT = /finding out whether it went through/;
const NOT_RUN = { record: null };
const idsOf = (name) => sent(name).map(({ requestId }) => requestId);

beforeEach(() => standAt(NEAR_SIAM));

describe('a Pay whose answer is lost', () => {
  test('is never sent again by itself, whatever comes back and however late', async () => {
    serve({ createRental: lost, getRequestOutcome: lost });
    await book();
    sees('Checking your payment');
    seesNo(/^Pay /);
    await setConnected(false);
    await setConnected(true);
    jest.setSystemTime(NOW + 3 * 3_600_000);
    serve({ getRequestOutcome: NOT_RUN });
    await setAppState('active');
    sees(NO_CONNECTION);
    await wait(60);
    expect(sent('createRental')).toHaveLength(1);
    expect(sent('getRequestOutcome').at(-1)).toEqual({ callable: 'createRental', requestId: idsOf('createRental')[0] });
    expect(screen.getByRole('button', { name: /^Pay / })).toBeEnabled();
  });

  test('shows the success that a listener brings, and no error after it', async () => {
    serve({ createRental: stalled, getRequestOutcome: lost });
    await book();
    await happen(addBooking);
    for (let seconds = 0; seconds < 30; seconds += 3) {
      await wait(3);
      seesNo(/connection/i);
    }
    sees('Payment successful');
  });
});

describe('a request that has not run', () => {
  test.each([0, 24, -24])('has failed only once it no longer can, on a clock that is %i hours out', async (hours) => {
    server.clockAheadMs = hours * 3_600_000;
    addRide();
    serve({ returnRental: lost, getRequestOutcome: NOT_RUN });
    // Neither the start nor the network's return learns the server's time.
    phone.isConnected = false;
    await launch('return/ride');
    await happen(() => events.network.emit({ isConnected: true }));
    await setConnected(true);
    await tap('Scan the bike');
    await holdUp('BIKE');
    expect(sent('returnRental')[0].notAfter - server.clockAheadMs - Date.now()).toBeCloseTo(20_000, -3);
    await wait(45);
    sees(FINDING_OUT);
    await wait(10);
    sees(NO_CONNECTION);
  });

  test.each([
    ['is refused', () => new Promise((resolve) => setTimeout(resolve, 5000, { reason: 'no_bike' })), 4, /run out/],
    ['never arrives', lost, 51, NO_CONNECTION],
  ])('and %s after the rider has left is shown as a toast', async (_, createRental, seconds, message) => {
    serve({ createRental, getRequestOutcome: NOT_RUN });
    await book();
    await tap('Back');
    await wait(1);
    await wait(seconds);
    sees(message);
  });
});

test('a stalled request ends within 30 seconds', async () => {
  serve({ createRental: stalled, getRequestOutcome: stalled });
  await book();
  sees('Starting your payment');
  await wait(29);
  sees(/The connection dropped/);
});

test.each([
  ['the request', NOT_RUN],
  ['the question about it too', crashed],
])('a server that fails %s is not called a lost connection', async (_, getRequestOutcome) => {
  serve({ createRental: crashed, getRequestOutcome });
  await book();
  sees(/Something went wrong on our side/);
  seesNo(/connection|Waiting for your payment/i);
});

describe('a request’s id', () => {
  test('is on the device before the request is sent', async () => {
    let savedAtSending;
    function createRental() {
      savedAtSending = [...phone.storage.values()].join();
      return stalled();
    }
    serve({ createRental });
    await book();
    expect(savedAtSending).toContain(idsOf('createRental')[0]);
  });

  test('is reused after a lost answer and a restart, and dropped once an answer comes', async () => {
    serve({ createRental: lost, getRequestOutcome: lost });
    await book();
    await quit();
    serve({ createRental: { reason: 'price_changed' } });
    await book();
    await readAndTap(/^Pay /);
    const [first] = idsOf('createRental');
    expect(idsOf('createRental')).toEqual([first, first, expect.not.stringContaining(first)]);
  });

  test('is new for a retry after the attempt that it started has been declined', async () => {
    addBooking({ state: 'pending_payment' });
    write('payments/paid', { status: 'failed', failureReason: 'declined' });
    serve({ startPayment: lost, getRequestOutcome: lost });
    await launch('checkout/rental/ride');
    await readAndTap(/^Retry/);
    await happen(() => {
      write('payments/second', server.documents.get('payments/paid'));
      write('rentals/ride', { paymentId: 'second' });
    });
    await readAndTap(/^Retry/);
    expect(new Set(idsOf('startPayment')).size).toBe(2);
  });

  test('is the same for a second tap from another spot, which sends the new position', async () => {
    addBooking();
    serve({ confirmPickup: lost, getRequestOutcome: NOT_RUN });
    await launch('pickup/ride');
    await holdUp('BIKE');
    standAt(NEAR_EKKAMAI);
    await wait(120);
    await tap('Scan again');
    await holdUp('BIKE');
    const [{ requestId }] = sent('confirmPickup');
    expect(sent('confirmPickup')).toMatchObject([{ position: NEAR_SIAM }, { position: NEAR_EKKAMAI, requestId }]);
  });
});

describe('a swap whose answer is lost', () => {
  let swap;
  beforeEach(() => {
    addRide();
    addSwap();
    swap = recordAt('swaps/done');
    server.documents.delete('swaps/done');
  });
  async function scan(batteryCode) {
    await launch('swap-at');
    await holdUp('ST-siam');
    await holdUp(batteryCode);
  }

  test('is shown as done once the server says so, with no listener’s help', async () => {
    serve({ swapBattery: lost, getRequestOutcome: swap });
    await scan('BAT-1');
    sees('Battery swapped');
    seesNo(NO_CONNECTION);
  });

  test('is shown as done when only a listener brings it', async () => {
    serve({ swapBattery: lost, getRequestOutcome: lost });
    await scan('bat 1');
    sees(FINDING_OUT);
    await happen(addSwap);
    sees('Battery swapped');
  });

  test('holds another battery back while it may still arrive, but can itself be scanned again', async () => {
    serve({ swapBattery: lost, getRequestOutcome: NOT_RUN });
    await scan('BAT-1');
    for (const code of ['BAT-1', 'BAT-2']) {
      await tap('Scan again');
      await holdUp(code);
    }
    serve({ getRequestOutcome: swap });
    await tap('Check again');
    sees(/Your earlier scan went through.*BAT-1/);
    const [id] = idsOf('swapBattery');
    expect(idsOf('swapBattery')).toEqual([id, id]);
  });

  test('is still asked about after another try without a signal', async () => {
    serve({ swapBattery: lost, getRequestOutcome: lost });
    await scan('BAT-1');
    await tap('Scan again');
    await holdUp('BAT-1');
    sees(FINDING_OUT);
    serve({ getRequestOutcome: swap });
    await wait(10);
    sees('Battery swapped');
  });

  test('is not followed by a second swap when the rider scans another battery, even after a restart', async () => {
    serve({ swapBattery: lost, getRequestOutcome: lost });
    await scan('BAT-1');
    await quit();
    serve({ getRequestOutcome: swap });
    await scan('BAT-2');
    sees(/Your earlier scan went through.*BAT-1/);
    expect(sent('swapBattery')).toHaveLength(1);
  });
});

test('a return that only a listener confirms shows no error', async () => {
  addRide();
  serve({ returnRental: stalled, getRequestOutcome: lost });
  await launch('return/ride');
  await tap('Scan the bike');
  await holdUp('BIKE');
  await happen(() => write('rentals/ride', { state: 'returned', returnedAt: NOW }));
  await wait(21);
  sees('Bike returned');
  seesNo(/connection/i);
});
