import { cloudFunctions } from '../../functions/src/cloud';
import { FakeGateway } from './FakeGateway';
import { fakeSenders } from './outbox';

// The emulator takes every function that the module exports.
module.exports = cloudFunctions((db) => ({ gateway: new FakeGateway(db), ...fakeSenders(db) }));
