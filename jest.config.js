const expo = require('jest-expo/jest-preset');

const common = {
  moduleNameMapper: {
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
};

const phone = {
  ...common,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes/)'],
      transform: { '\\.[jt]sx?$': expo.transform['\\.[jt]sx?$'] },
    },
    { ...phone, displayName: 'app', preset: 'jest-expo', testMatch: ['**/*.test.tsx'] },
    { ...phone, displayName: 'android', preset: 'jest-expo/android', testMatch: ['**/routes/app.test.tsx'] },
  ],
};
