const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const restrictDirectories = (names, message) => ({
  regex: `^(@/|(\\.\\./){2,})(${names.join('|')})(/|$)`,
  message,
});

const devOnlyImports = restrictDirectories(
  ['dev', 'test', 'bench', 'scripts'],
  'Production code cannot import development code. Pass an adapter from the entry point in dev/.',
);
const firebaseImports = { regex: '^@?firebase', message: 'Access Firebase through services/.' };
const reactImports = {
  regex: '^(react|expo|zustand)',
  message: 'This layer must not depend on React or Expo.',
};
const serverOnlyImports = {
  regex: '^zod|findAbuse$',
  message: 'Import this module only in functions/, to keep it out of the app bundle.',
};

const restrictedPaths = [
  {
    name: '@shopify/flash-list',
    importNames: ['FlashList'],
    message: 'Use components/ui/VirtualList, which keeps its scroll offset under another screen.',
  },
  { name: '@expo/vector-icons', message: 'Use components/ui/Icon, which loads one family.' },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message:
      'Alert does nothing in a browser. Use requestConfirmation from hooks/shell/useConfirm.',
  },
];

const defineLayer = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: restrictedPaths, patterns: [devOnlyImports, ...patterns] },
    ],
  },
});

const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'constants', 'utils', 'types'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.data', 'test-results']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Redundant with the type checker, and slower.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  defineLayer(
    ['index.ts', '{app,constants,locales,types,utils}/**'],
    firebaseImports,
    serverOnlyImports,
  ),
  defineLayer(
    ['domain/**'],
    firebaseImports,
    reactImports,
    serverOnlyImports,
    restrictDirectories([...APP_LAYERS, 'functions'], 'domain/ cannot import another layer.'),
    {
      ...restrictDirectories(['locales'], 'domain/ can import only types from locales/.'),
      allowTypeImports: true,
    },
  ),
  defineLayer(
    ['services/**'],
    serverOnlyImports,
    restrictDirectories(
      ['hooks', 'components', 'app', 'functions'],
      'services/ cannot import UI or server code.',
    ),
  ),
  defineLayer(
    ['hooks/**'],
    firebaseImports,
    serverOnlyImports,
    restrictDirectories(
      ['components', 'app', 'functions'],
      'hooks/ cannot import views or server code.',
    ),
    {
      ...restrictDirectories(
        ['services'],
        'Use getServices or loadLazyServices from hooks/core/services.',
      ),
      allowTypeImports: true,
    },
  ),
  defineLayer(
    ['components/**'],
    firebaseImports,
    serverOnlyImports,
    restrictDirectories(
      ['services', 'app', 'functions'],
      'components/ must access data through hooks/.',
    ),
  ),
  defineLayer(
    ['functions/**'],
    reactImports,
    restrictDirectories(APP_LAYERS, 'functions/ can import only domain/ and locales/.'),
  ),
  {
    files: ['index.ts', '{app,components,hooks,services}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour from the entry point in dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use Start or End, which are mirrored in RTL.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour from constants/colors.',
        },
      ],
    },
  },
  {
    // Playwright fixtures can destructure `{}`, and their `use` callback is not a React hook.
    files: ['test/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
