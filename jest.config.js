const { availableParallelism } = require('node:os');

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.data)/'],
};

/** Packages that ship only as ES modules, which Jest has to transform. */
const buildTransformIgnorePatterns = (packages) => [
  `/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`,
];

const createNodeProject = (displayName, testMatch) => ({
  ...sharedConfig,
  displayName,
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: buildTransformIgnorePatterns(['jose/', 'p-map/']),
});

const createEmulatorProject = (name) => ({
  ...createNodeProject(name, [`test/${name}/**/*.test.ts`]),
  setupFilesAfterEnv: ['<rootDir>/test/support/emulatorSetup.ts'],
});

function buildPhoneTransform(platform) {
  const pattern = '\\.[jt]sx?$';
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[pattern];
  const plugins = [require.resolve('./test/support/transformDynamicImport')];
  return { [pattern]: [transformer, { ...options, plugins }] };
}

const createPhoneProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  moduleNameMapper: {
    ...sharedConfig.moduleNameMapper,
    // The entry that Metro uses. Worklets of the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: buildPhoneTransform(platform),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/restrictToHermes.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  // A faked `Intl` would restore the members that restrictToHermes.ts deletes.
  fakeTimers: { enableGlobally: true, doNotFake: ['Intl'] },
  transformIgnorePatterns: buildTransformIgnorePatterns([
    '@?react-native',
    '@?expo',
    '@react-navigation',
    'standard-navigation',
    '@gorhom',
    '@shopify',
    'gifted-charts-core',
    '@?firebase',
  ]),
});

module.exports = {
  testTimeout: 120_000,
  // Most tests wait for the emulators, so even two cores are used best by two workers.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createNodeProject('unit', ['!(test|node_modules)/**/*.test.ts', 'test/formats/**/*.test.ts']),
    createEmulatorProject('rules'),
    createEmulatorProject('functions'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
