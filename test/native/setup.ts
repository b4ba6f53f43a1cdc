// Brings the mocks of gesture-handler, reanimated and worklets, before any test loads those.
import 'expo-router/testing-library';

import { jest } from '@jest/globals';

// Hermes lacks these, so a use of one must fail here too.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat']) delete Intl[name];
for (const name of ['toSorted', 'toReversed', 'toSpliced']) delete Array.prototype[name];
delete globalThis.crypto;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-network', () => ({
  useNetworkState: () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

// The client itself is tested in the browser, against the real stand-in.
jest.mock('@/services/backend/client', () => ({ request: jest.fn() }));
