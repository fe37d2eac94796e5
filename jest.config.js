const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'stemmer|@lobehub|firebase|@firebase';
const IGNORED_PATHS = ['/node_modules/', '/dist/'];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createNodeProject(displayName, testMatch, ignoredPaths = []) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: [testMatch],
    testPathIgnorePatterns: [...IGNORED_PATHS, ...ignoredPaths],
    moduleNameMapper,
    transform: {
      '\\.[jt]sx?$': 'babel-jest',
      '\\.(webp|png)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: ['/node_modules/(?!(stemmer|@lobehub|expo/virtual))'],
  };
}

function createPhoneProject(platform) {
  const [expoPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
    testPathIgnorePatterns: IGNORED_PATHS,
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/testing/setupPhone.ts'],
    transform: {
      // The preset transforms no .mjs file, and firebase imports one.
      '\\.mjs$': 'babel-jest',
      // The preset's own caller, plus the React Compiler that the release is built with.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      expoPattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', '**/*.test.ts', ['\\.(phone|emulator|release)\\.test\\.ts$']),
    createNodeProject('emulator', '**/*.emulator.test.ts'),
    createNodeProject('release', '**/*.release.test.ts'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
