import { fireEvent, screen } from '@testing-library/react-native';
import { write } from './doubles/firestore';
import { tapReminder } from './doubles/notifications';
import { MAX_REFUSALS } from './doubles/permission';
import { phone } from './doubles/world';
import { happen, isAndroid, launch, quit, setAppState, tap } from './support/app';
import { addBooking, addRide, HOUR, NOW } from './support/records';

const titles = (list) => phone.reminders[list].map(({ title }) => title);
const drainTo = (chargePct) => happen(() => write('batteries/fitted', { chargePct }));
const switchReminders = (on) => happen(() => fireEvent(screen.getByLabelText('Reminders'), 'valueChange', on));

async function ride(link) {
  addRide();
  await launch(link);
}

test('permission is first asked for when a booking needs its pickup reminder', async () => {
  await launch();
  await happen(() => addBooking({ state: 'pending_payment' }));
  expect(phone.reminders.permission.questions).toBe(0);
  await happen(() => addBooking());
  expect(phone.reminders.permission.questions).toBe(1);
  expect(phone.reminders.waiting).toMatchObject([
    { date: NOW + 4 * HOUR, title: 'Pick up your bike', body: expect.stringContaining('10 Mar 2027 15:00') },
  ]);
  expect([...phone.reminders.channels]).toEqual(isAndroid ? [phone.reminders.waiting[0].channelId] : []);
});

test('a ride has a reminder before its due time and one at it, and both state that time', async () => {
  await ride();
  const body = expect.stringContaining('11 Mar 2027 09:00');
  expect(phone.reminders.waiting).toMatchObject([
    { date: NOW + 21 * HOUR, title: 'Remember to return your bike', body },
    { date: NOW + 23 * HOUR, title: 'Your bike is overdue', body },
  ]);
});

test('a low battery warns once, and the warning stays until the battery is swapped', async () => {
  await ride();
  await drainTo(20);
  await drainTo(19);
  await drainTo(18);
  await happen(() => write('rentals/ride', { pendingSwapId: 'next' }));
  expect(phone.reminders.shown).toMatchObject([{ title: 'Battery low', body: '19% left. Swap soon.' }]);
  write('batteries/fresh', { serial: 'BAT-2', chargePct: 98 });
  await happen(() => write('rentals/ride', { pendingSwapId: null, batteryId: 'fresh' }));
  expect(titles('shown')).toEqual([]);
});

test('a restart does not add a second low-battery warning', async () => {
  await ride();
  await drainTo(10);
  await quit();
  await launch();
  expect(titles('shown')).toEqual(['Battery low']);
});

test('reminders follow the setting', async () => {
  await ride('profile');
  await switchReminders(false);
  await drainTo(10);
  expect(phone.reminders).toMatchObject({ waiting: [], shown: [] });
  await switchReminders(true);
  expect(titles('waiting')).toHaveLength(2);
});

test('reminders follow the language', async () => {
  await ride('profile');
  await tap('ไทย', 'radio');
  expect(titles('waiting')).toEqual(['อย่าลืมคืนรถ', 'เกินกำหนดคืนรถแล้ว']);
  expect(phone.reminders.waiting[0].body).toContain('11 มี.ค. 2570 09:00');
});

test('a rider who refuses is not asked again as the ride goes on', async () => {
  phone.reminders.permission.riderAllows = false;
  await ride();
  await setAppState('active');
  await happen(() => write('rentals/ride', { swapsUsed: 1 }));
  await drainTo(10);
  expect(phone.reminders).toMatchObject({ permission: { questions: 1 }, waiting: [], shown: [] });
});

test('blocked notifications are explained, and reminders are set once the rider allows them in Settings', async () => {
  phone.reminders.permission.refusals = MAX_REFUSALS;
  write('users/rider', { notifications: false });
  await ride('profile');
  await switchReminders(true);
  expect(screen.getByText(/Allow notifications for PaiTor/)).toBeOnTheScreen();
  phone.reminders.permission.granted = true;
  await setAppState('active');
  expect(titles('waiting')).toHaveLength(2);
});

describe('a tap', () => {
  test('on a due reminder opens the rental', async () => {
    await ride();
    await happen(() => tapReminder(phone.reminders.waiting[0]));
    expect(screen.getByRole('heading', { name: 'Your rental' })).toBeOnTheScreen();
  });

  test('on the low-battery warning opens the battery', async () => {
    await ride();
    await drainTo(10);
    await happen(() => tapReminder(phone.reminders.shown[0]));
    expect(screen.getByText('BAT-1')).toBeOnTheScreen();
  });

  test('that starts the app opens the rental, and only on that start', async () => {
    await ride();
    await quit();
    tapReminder(phone.reminders.waiting[0]);
    await launch();
    expect(screen.getByRole('heading', { name: 'Your rental' })).toBeOnTheScreen();
    await quit();
    await launch();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('reminders are withdrawn', () => {
  test.each([
    ['on return', () => happen(() => write('rentals/ride', { state: 'returned', returnedAt: NOW }))],
    ['on sign-out', () => tap(/Sign out/)],
  ])('%s, also those that have rung', async (_, end) => {
    await ride('profile');
    await drainTo(10);
    expect([...titles('waiting'), ...titles('shown')]).toHaveLength(3);
    await end();
    expect(phone.reminders).toMatchObject({ waiting: [], shown: [] });
  });

  test('when a booking is cancelled', async () => {
    addBooking();
    await launch();
    expect(titles('waiting')).toHaveLength(1);
    await happen(() => write('rentals/ride', { state: 'cancelled', cancelReason: 'by_rider' }));
    expect(titles('waiting')).toEqual([]);
  });
});
