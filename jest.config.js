const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.data)/'],
};

/** Packages that ship only as ES modules, which Jest has to transform. */
const transforming = (packages) => [`/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`];

const inNode = (displayName, testMatch) => ({
  ...shared,
  displayName,
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: transforming(['jose/', 'p-map/']),
});

function buildPhoneTransform(platform) {
  const pattern = '\\.[jt]sx?$';
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[pattern];
  const plugins = [require.resolve('./test/support/transformDynamicImport')];
  return { [pattern]: [transformer, { ...options, plugins }] };
}

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // The entry that Metro uses. Worklets of the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: buildPhoneTransform(platform),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  fakeTimers: { enableGlobally: true },
  transformIgnorePatterns: transforming([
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
  projects: [
    inNode('unit', ['!(test|node_modules)/**/*.test.ts', 'test/formats/**/*.test.ts']),
    inNode('rules', ['test/rules/**/*.test.ts']),
    inNode('functions', ['test/functions/**/*.test.ts']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
