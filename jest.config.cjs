// These packages publish ES modules or JSX, which Jest cannot run untransformed.
const TRANSFORMED_PACKAGES = [
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'react-native[^/]*',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // React Native loads its modules lazily, so the first render transforms them.
  testTimeout: 60_000,
};
