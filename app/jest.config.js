const SHIPPED_AS_SOURCE = [
  'ensure-string',
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'nanoid',
  'htmlparser2',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
];

const SOURCE = '\\.[jt]sx?$';

function transformFor(platform) {
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCE];
  const plugins = ['importAsRequire', 'layout/markSheets'].map((name) => require.resolve(`./src/testing/${name}`));
  const transformer = [babel, { ...options, plugins }];
  return { [SOURCE]: transformer, '\\.mjs$': transformer };
}

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.phone.test.tsx'],
    setupFiles: ['<rootDir>/src/testing/nativeModules.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    fakeTimers: { enableGlobally: true },
    transform: transformFor(platform),
    transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`, '/@react-native/babel-preset/'],
  })),
};
