import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// The mocks that the libraries publish.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// jest-expo's mocks of these native modules return undefined.
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { serverUrl: 'https://qistwar.test' } },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return { ...jest.requireActual('expo-crypto'), randomUUID: crypto.randomUUID };
});
jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    valuesByKey,
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: async (key, value) => valuesByKey.set(key, value),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

// Jest does no layout, and FlashList renders only the rows that fit. This is the second half of
// FlashList's jestSetup.js, whose first half names an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 100 }),
}));

// Only Metro can compile the style sheet.
jest.mock('../../../src/styles/global.css', () => ({}));
