import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { auth, db, functions } from '../../src/firebase/app';
import { EMULATOR_PORTS, LOOPBACK } from '../stack/addresses';

// The emulators run on the computer that served the app.
const servedBy = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const host = !servedBy || servedBy === 'localhost' ? LOOPBACK : servedBy;

connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(db, host, EMULATOR_PORTS.firestore);
connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
