import { screen } from '@testing-library/react-native';
import { signInAs } from './doubles/auth';
import { write } from './doubles/firestore';
import { phone, server } from './doubles/world';
import { happen, launch, quit, setConnected, tap, type, wait } from './support/app';
import { addBooking } from './support/records';
import { book, confirmDeletion, lost, readAndTap, sees, sent, serve, stalled } from './support/rider';

const WELCOME = 'Swap and keep going';
const CODE_SENT = { record: { challengeId: 'challenge' } };
const user = () => server.documents.get('users/rider');

function expectSignedOut() {
  sees(WELCOME);
  expect([...phone.storage].join()).not.toContain('Test Rider');
}

describe('the session ends', () => {
  test.each([
    ['account_closed', /This account is closed/],
    ['session_revoked', /Sign in again/],
  ])('when the server answers %s', async (reason, message) => {
    serve({ createRental: { reason } });
    await book();
    expectSignedOut();
    sees(message);
    expect(phone.signedInAs).toBeNull();
  });

  test('when the account is deleted on another device', async () => {
    await launch('profile');
    await happen(() => write('accounts/rider', { deleted: true }));
    expectSignedOut();
  });

  test('at once on a stalled connection, and stays ended when the app is closed', async () => {
    await launch();
    await quit();
    server.isStalled = true;
    await launch('profile');
    await tap(/^Sign out/);
    await readAndTap('Sign out anyway');
    expectSignedOut();
    await quit();
    server.isStalled = false;
    await launch();
    expectSignedOut();
    expect(phone.signedInAs).toBeNull();
    await happen(() => signInAs('rider'));
    await quit();
    await launch();
    sees('Ready to ride?');
  });
});

test('a language chosen offline does not go into the next rider’s profile', async () => {
  write('users/next', user());
  await launch('profile');
  await setConnected(false);
  await tap('ไทย', 'radio');
  await tap(/^ออกจากระบบ/);
  await readAndTap('ยืนยันออกจากระบบ');
  await setConnected(true);
  await happen(() => signInAs('next'));
  expect(server.documents.get('users/next').language).toBe('en');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test.each([
  ['comes', () => ({ record: { phone: '+66899990000' } })],
  ['is lost', lost],
])('a code to a new number moves the sign-in, when the answer %s', async (_, answer) => {
  server.signIn = { phoneNumber: '+66812345678', email: null };
  function changePhone(input) {
    server.signIn.phoneNumber = input.phone;
    return answer();
  }
  serve({ sendSignInCode: CODE_SENT, changePhone });
  await launch('profile');
  sees('You sign in with a code sent to 081 234 5678');
  await tap(/^Edit details/);
  await tap('Change number');
  await type('New phone number', '089 999 0000');
  await tap('Send code');
  await type('6-digit code', '123456');
  await tap('Save');
  expect(sent('changePhone')).toEqual([{ challengeId: 'challenge', phone: '+66899990000', code: '123456' }]);
  await wait(6);
  await tap('Back');
  await wait(1);
  sees('You sign in with a code sent to 089 999 0000');
});

test('a new rider who signed in by phone saves their details with that number', async () => {
  server.signIn = { phoneNumber: '+66899990000', email: null };
  server.documents.delete('users/rider');
  await launch();
  await type('Full name', 'New Rider');
  await type('Thai ID or passport number', 'AB1234567');
  await type('Driving licence number', '12345678');
  await type('Licence expiry date', '31/12/2030');
  await tap('Save');
  expect(user()).toMatchObject({ authUid: 'rider', phone: '+66899990000', language: 'en' });
});

describe('deleting the account', () => {
  test('works from Profile setup', async () => {
    server.documents.delete('users/rider');
    serve({ deleteAccount: { record: null } });
    await launch();
    await confirmDeletion();
    sees('Your account has been deleted.');
    sees(WELCOME);
  });

  test('first asks where to send money that may be due', async () => {
    addBooking();
    serve({ deleteAccount: (input) => (input.payoutAccount ? { record: null } : { reason: 'payout_account_needed' }) });
    await launch('profile');
    await confirmDeletion();
    await tap('Bank account', 'radio');
    await type('Account number or IBAN', '123-4-56789-0');
    await type('Bank', 'Sample Bank');
    await type('Name on the account', 'A Rider');
    await tap('Save and delete my account');
    const payoutAccount = { kind: 'bank', number: '1234567890', bank: 'Sample Bank', holder: 'A Rider' };
    expect(sent('deleteAccount')).toEqual([{}, { payoutAccount }]);
    expectSignedOut();
    write('users/next', user());
    await happen(() => signInAs('next'));
    sees('Ready to ride?');
  });
});

describe('a sign-in code', () => {
  beforeEach(async () => {
    phone.signedInAs = null;
    serve({ sendSignInCode: CODE_SENT, checkSignInCode: { record: { token: 'rider' } } });
    await launch();
    await type('Phone number', '0812345678');
    await tap('Send code');
  });

  test('can be typed after a restart, and is then forgotten', async () => {
    await quit();
    await launch();
    await type('6-digit code', '123456');
    await tap('Sign in');
    sees('Ready to ride?');
    expect([...phone.storage].join()).not.toContain('challenge');
  });

  test('is not spent by a sign-in that then stalls', async () => {
    server.isStalled = true;
    await type('6-digit code', '123456');
    await tap('Sign in');
    await wait(20);
    sees('No connection, try again');
    server.isStalled = false;
    serve({ checkSignInCode: { reason: 'code_expired' } });
    await tap('Sign in');
    sees('Ready to ride?');
  });

  test('can be sent again after a countdown, and a limit says how long to wait', async () => {
    await wait(10);
    expect(screen.getByRole('button', { name: /New code in 0:2\d/ })).toBeDisabled();
    await wait(21);
    serve({ sendSignInCode: { reason: 'too_many_tries', retryAfterMs: 11.2 * 60_000 } });
    await tap('Send a new code');
    sees(/Too many tries. Try again in 12.min./);
    serve({ sendSignInCode: { record: { challengeId: 'second' } }, checkSignInCode: { reason: 'wrong_code' } });
    await tap('Send a new code');
    await type('6-digit code', '123456');
    await tap('Sign in');
    expect(sent('checkSignInCode')).toMatchObject([{ challengeId: 'second' }]);
  });

  test('keeps its typed digits until a new code has certainly been sent', async () => {
    await wait(31);
    await type('6-digit code', '123');
    serve({ sendSignInCode: lost });
    await tap('Send a new code');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123');
    serve({ sendSignInCode: { record: { challengeId: 'second' } } });
    await tap('Send a new code');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});

test('a code can be typed when the answer to sending it was lost', async () => {
  phone.signedInAs = null;
  serve({ sendSignInCode: stalled, checkSignInCode: { record: { token: 'rider' } } });
  await launch();
  await type('Phone number', '0812345678');
  await tap('Send code');
  await wait(20);
  sees('No connection, try again');
  await type('6-digit code', '123456');
  await tap('Sign in');
  expect(sent('checkSignInCode')).toMatchObject([{ challengeId: sent('sendSignInCode')[0].challengeId }]);
  sees('Ready to ride?');
});

test.each([
  { name: 'Welcome', given: () => (phone.signedInAs = null) },
  { name: 'Profile setup', given: () => server.documents.delete('users/rider') },
  { name: 'Profile', link: 'profile' },
])('$name links to the policies', async ({ given, link }) => {
  given?.();
  await launch(link);
  for (const name of ['Privacy policy', 'Terms of service']) await tap(name, 'link');
  expect(phone.openURL.mock.calls).toEqual([['https://example.com/privacy'], ['https://example.com/terms']]);
});
