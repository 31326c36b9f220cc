// The same barcode encoders, in the build that Jest can load as it is.
const moduleNameMapper = { '^bwip-js/generic$': 'bwip-js/node' };

const node = {
  moduleNameMapper,
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(?!request-filtering-agent/)'],
};

const phone = (platform) => ({
  displayName: platform,
  rootDir: '<rootDir>/mobile',
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.tsx', `<rootDir>/tests/**/*.${platform}.spec.tsx`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts', '<rootDir>/tests/support/standInCamera.ts'],
  moduleNameMapper,
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|uuid))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...node, displayName: 'domain', testMatch: ['<rootDir>/domain/tests/**/*.test.ts'] },
    { ...node, displayName: 'backend', testMatch: ['<rootDir>/backend/tests/**/*.test.ts'] },
    { ...node, displayName: 'client', testMatch: ['<rootDir>/{mobile/tests,test}/**/*.test.ts'] },
    phone('ios'),
    phone('android'),
  ],
};
