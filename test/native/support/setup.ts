import { cleanupAsync } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { connectReactNative } from '../doubles';
import { resetEvents, resetWorld } from '../doubles/world';
import { collectComplaints, takeComplaints } from './complaints';
import { installModules } from './modules';
import { NOW, seed } from './records';

// Hermes has none of these, and lint cannot see a library use them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Segmenter']) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Array.prototype, 'toSorted');

// React takes a stack trace for each element that it makes, and jest's are a hundred frames deep.
Error.stackTraceLimit = 10;

installModules();
connectReactNative();
collectComplaints();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  resetWorld();
  resetEvents();
  seed();
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  expect(takeComplaints()).toEqual([]);
});
