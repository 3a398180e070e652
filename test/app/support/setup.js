import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });

// Only the date is fake, so that no test depends on the day of the month or runs across midnight.
jest.useFakeTimers({
  now: new Date('2027-01-15T12:00:00+05:00'),
  advanceTimers: true,
  doNotFake: [
    'cancelAnimationFrame',
    'cancelIdleCallback',
    'clearImmediate',
    'clearInterval',
    'clearTimeout',
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'requestIdleCallback',
    'setImmediate',
    'setInterval',
    'setTimeout',
  ],
});

// The app runs on real timers, so it also updates between a test's steps, outside any `act` scope.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The preset reports version 1000, for which React Navigation takes a deprecated code path.
Platform.constants.reactNativeVersion = ReactNativeVersion;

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

// jest-expo's mock of this native module lacks the function behind performAndroidHapticsAsync.
jest.mock('expo-haptics');

// Documents: a preview is a host element whose `source.html` a test reads, and printing and sharing
// are recorded. Files go to the in-memory file system of expo-file-system's own mock.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => {
  const { createCacheFile } = jest.requireActual('./createCacheFile.js');
  return {
    printAsync: jest.fn(async () => {}),
    printToFileAsync: jest.fn(async ({ html }) => ({ uri: createCacheFile('print.pdf', html) })),
  };
});
jest.mock('../../../src/services/documentFontAssets.js', () => {
  const { createCacheFile } = jest.requireActual('./createCacheFile.js');
  const downloadAsync = async () => ({ localUri: createCacheFile('font.ttf', 'font') });
  return { getFontAsset: () => ({ downloadAsync }) };
});

// Photos: every picked image is encoded as the base64 text AAAA, and a resize is recorded.
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => {
  const { createCacheFile } = jest.requireActual('./createCacheFile.js');
  const saveAsync = async () => ({ uri: createCacheFile('resized.jpg', 'photo'), base64: 'AAAA' });
  const image = { saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  return {
    ImageManipulator: { manipulate: () => context },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  };
});

// Jest does no layout, and FlashList renders only the rows that fit. This is the second half of
// FlashList's jestSetup.js, whose first half names an export that version 2.0.2 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: jest.fn(() => ({ x: 0, y: 0, width: 360, height: 2000 })),
  measureFirstChildLayout: jest.fn(() => ({ x: 0, y: 0, width: 360, height: 2000 })),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 100 }),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Only Metro can compile the style sheet.
jest.mock('../../../src/styles/global.css', () => ({}));
