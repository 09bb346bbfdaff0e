const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'sonner-native',
  '@shopify/flash-list',
  '@gorhom',
  'p-limit',
  'yocto-queue',
  'robust-predicates',
];

const babelTransform = [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true } },
];

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

const commonConfig = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/.cache'],
  transform: { '\\.(m?js|tsx?)$': babelTransform },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    {
      ...commonConfig,
      displayName: 'tooling',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{dev,plugins}/**/*.test.ts'],
    },
  ],
};
