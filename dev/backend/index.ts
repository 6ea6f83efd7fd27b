import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { REGION } from '../../domain/region';
import { cloudFunctions } from '../../functions/src/cloud';
import { cardPage } from './cardPage';
import { FakeGateway } from './FakeGateway';
import { fakeSenders } from './outbox';

// The emulator takes every function that the module exports.
module.exports = {
  ...cloudFunctions((db) => ({ gateway: new FakeGateway(db), ...fakeSenders(db) })),
  fakeCardPage: onRequest({ region: REGION }, async ({ query, body }, response) => {
    response.send(await cardPage(new FakeGateway(getFirestore()), query.payment, body?.answer));
  }),
};
