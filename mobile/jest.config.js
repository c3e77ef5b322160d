const { availableParallelism } = require('node:os');

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@sentry/react-native',
  '@shopify/flash-list',
  'd3-',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

function project(platform) {
  const { transform, watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform['\\.[jt]sx?$'];
  const babel = ['babel-jest', { ...babelOptions, configFile: `${__dirname}/babel.config.js` }];
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.tsx', `<rootDir>/test/**/*.test.${platform}.tsx`],
    transform: { ...transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // Each worker has a server with a pool of its own, and PostgreSQL allows 100 connections.
  maxWorkers: Math.min(availableParallelism(), 6),
};
