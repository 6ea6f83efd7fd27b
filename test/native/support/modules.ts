import { doubles } from '../doubles';

const LIST_MEASURES = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
const LOADED_ONCE = [
  '@expo/vector-icons/Ionicons',
  '@hookform/resolvers/zod',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/stack',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo-linear-gradient',
  'expo-status-bar',
  'i18next',
  'libphonenumber-js',
  'react',
  'react/jsx-runtime',
  'react-hook-form',
  'react-i18next',
  'react-native-animatable',
  'react-native-calendars',
  'react-native-gesture-handler',
  'react-native-qrcode-svg',
  'react-native-screens',
  'react-native-svg',
  'react-native-toast-message',
  'react-redux',
  'zod',
];

/** Loading the libraries again for each start of the app would take most of the suite's time. */
function keepLibraries() {
  for (const name of LOADED_ONCE) jest.doMock(name, () => jest.requireActual(name));
  // Its exports are getters that load their module.
  const parts = {};
  const reactNative = new Proxy(jest.requireActual('react-native'), {
    get: (all, name) => (parts[name] ??= all[name]),
  });
  jest.doMock('react-native', () => reactNative);
}

export function installModules() {
  keepLibraries();
  for (const [name, double] of Object.entries(doubles)) jest.doMock(name, () => double);
  // As in FlashList's own jestSetup, which cannot be used: it names an export that this version lacks.
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  jest.doMock(LIST_MEASURES, () => ({
    ...jest.requireActual(LIST_MEASURES),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(100),
  }));
}

let App;

/** The app as a new process loads it. The first load is not isolated, so that later ones share its libraries. */
export function loadApp() {
  const load = () => void ({ App } = jest.requireActual('../../../App'));
  if (App) jest.isolateModules(load);
  else load();
  return App;
}
