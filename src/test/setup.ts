jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@/shared/ui/bundledTiles', () => ({ bundledTile: () => undefined }));
jest.mock('@/native/health-store/healthStore', () => ({ healthStore: null }));
jest.mock('@/native/watch/transport', () => ({ transport: null }));
jest.mock('@/features/widget/native/homeWidget', () => ({ showOnHomeScreen: null }));
// The app's own repository and SQL, on a database in memory.
jest.mock('@/infrastructure/database/device/expoFiles', () => ({
  expoFiles: require('./sqlJsFiles').sqlJsFiles(),
}));
beforeAll(() => require('./sqlJsFiles').engine);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('@/native/bell', () => ({ ringBell: jest.fn(), prepareBell: jest.fn() }));
jest.mock('@/native/keep-alive/waker', () => ({ waker: null }));
