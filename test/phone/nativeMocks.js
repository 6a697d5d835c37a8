jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-audio', () => require('./standIns/expoAudio'));
jest.mock('expo-file-system', () => require('./standIns/expoFileSystem'));
jest.mock('expo-document-picker', () => require('./standIns/expoDocumentPicker'));
jest.mock('expo-linking', () => require('./standIns/expoLinking'));
jest.mock('expo-print', () => require('./standIns/expoPrint'));
jest.mock('expo-sharing', () => require('./standIns/expoSharing'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
// Jest lays nothing out, and FlashList renders no items in a container of unknown size.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: require('react-native').FlatList,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('react-native-volume-manager', () => ({
  VolumeManager: {
    getVolume: jest.fn(async () => ({ volume: 0.5 })),
    addVolumeListener: () => ({ remove() {} }),
  },
}));
