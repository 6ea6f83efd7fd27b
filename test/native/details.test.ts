import { fireEvent, screen } from '@testing-library/react-native';
import { write } from './doubles/firestore';
import { events, server } from './doubles/world';
import { happen, launch, tap, type, wait } from './support/app';
import { sees } from './support/rider';

const user = () => server.documents.get('users/rider');

describe('Edit details', () => {
  beforeEach(async () => {
    write('users/rider', { licenceExpiry: '2030-12-31', starredStationIds: ['siam'] });
    await launch('details');
  });

  test('writes only what changed', async () => {
    await happen(() => write('users/rider', { idNumber: 'ZZ7654321' }));
    const before = user();
    await type('Full name', 'New Name');
    await tap('Save');
    expect(user()).toEqual({ ...before, fullName: 'New Name', idNumber: 'ZZ7654321', starredStationIds: ['siam'] });
  });

  test('gives up on a stalled connection, keeps what was typed, and does not save it later', async () => {
    server.isStalled = true;
    await type('Full name', 'New Name');
    await tap('Save');
    await wait(20);
    sees('No connection, try again');
    server.isStalled = false;
    await happen(events.firestore.emit);
    expect(user().fullName).toBe('Test Rider');
    await tap('Save');
    expect(user().fullName).toBe('New Name');
  });

  test('needs a letter in the name', async () => {
    await type('Full name', '123 ...');
    await tap('Save');
    sees(/at least one letter/);
  });

  test('keeps the date when Lifetime licence goes on and off', async () => {
    for (const value of [true, false])
      await happen(() => fireEvent(screen.getByLabelText('Lifetime licence'), 'valueChange', value));
    expect(screen.getByLabelText('Licence expiry date')).toHaveDisplayValue('31/12/2030');
  });
});
