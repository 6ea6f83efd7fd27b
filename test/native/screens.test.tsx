import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { View } from 'react-native';
import { phone, server } from './doubles/world';
import { launch, tap, wait } from './support/app';
import { takeComplaints } from './support/complaints';
import { mount } from './support/mount';
import { addBooking, addRide, addSavings, addSwap, NEAR_SIAM } from './support/records';
import { confirmDeletion, standAt } from './support/rider';

async function beginDeletion() {
  server.callable.mockResolvedValue({ reason: 'payout_account_needed' });
  await confirmDeletion();
}

const SCREENS = {
  Welcome: { given: () => (phone.signedInAs = null), shows: 'Swap and keep going' },
  Connecting: { given: () => (phone.isConnected = false), act: () => wait(2), shows: 'Sign out' },
  ProfileSetup: { given: () => server.documents.delete('users/rider'), shows: 'Driving licence number' },
  Tabs: { act: () => tap('Rent', 'tab'), shows: 'Choose a brand' },
  Home: { given: addRide, shows: '1กก 1234' },
  Rent: { link: 'rent', shows: 'Volt' },
  Stations: { link: 'stations/siam', shows: 'Share' },
  History: { given: addRide, link: 'history', shows: 'City One' },
  Profile: { link: 'profile', shows: 'Test Rider' },
  Models: { link: 'brands/volt', shows: '80 km range · 70 km/h' },
  ModelDetail: { link: 'models/city', shows: 'Choose a pickup point' },
  Checkout: {
    given: () => standAt(NEAR_SIAM),
    link: 'models/city',
    act: () => tap('Continue'),
    shows: 'Pay 1,250.00 THB',
  },
  RentalDetail: { given: addBooking, link: 'rentals/ride', shows: 'PICK-1' },
  Pickup: { given: addBooking, link: 'pickup/ride', shows: 'Scan the code on your bike Plate 1กก 1234' },
  Return: { given: addRide, link: 'return/ride', shows: 'Siam hub' },
  Swap: { given: addRide, link: 'swap-at/siam', shows: '2 free swaps left' },
  SwapDetail: { given: addSwap, link: 'swaps/done', shows: 'Battery swapped' },
  PaymentDetail: { given: addRide, link: 'payments/paid', shows: 'Rental and deposit' },
  Battery: { given: addRide, link: 'battery', shows: 'BAT-1' },
  Co2Report: { given: addSavings, link: 'co2', shows: '10 Mar 2027' },
  ChangePhone: { link: 'details/phone', shows: 'New phone number' },
  PayoutAccount: { link: 'refund-account', shows: 'PromptPay number' },
  FinalPayout: { link: 'profile', act: beginDeletion, shows: 'Save and delete my account' },
  EditDetails: { link: 'details', shows: 'Driving licence number' },
};

test('no route is left out of these tests', () => {
  const routes = readFileSync(require.resolve('../../src/types/routes'), 'utf8').match(/(?<=^ {2})[A-Z]\w+(?=:)/gm);
  expect(Object.keys(SCREENS).sort()).toEqual(routes.sort());
});

test.each(Object.entries(SCREENS))('%s shows its content', async (_, { given, link, act, shows }) => {
  given?.();
  await launch(link);
  await act?.();
  expect(screen.getByText(shows)).toBeOnTheScreen();
});

test('Home invites a rider who has no rental', async () => {
  await launch();
  expect(screen.getByRole('button', { name: 'Rent a motorbike' })).toBeOnTheScreen();
});

test('a string outside Text is caught, even if it is there for one render only', () => {
  mount(<View />);
  screen.rerender(<View>{0}</View>);
  screen.rerender(<View />);
  expect(takeComplaints()).toEqual(['"0" must be rendered within a <Text> component, not a <View>.']);
});

describe('a screen that fails to render', () => {
  beforeEach(async () => {
    addBooking();
    phone.camera.fault = new Error('No camera view');
    await launch('pickup/ride');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(takeComplaints()).toEqual([expect.stringContaining('No camera view')]);
  });

  test('can be tried again', async () => {
    phone.camera.fault = null;
    await tap('Try again');
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('leads back to the screens that work', async () => {
    await tap('Back');
    await wait(1);
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});
