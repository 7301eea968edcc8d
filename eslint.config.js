const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const folders = (names, message) => ({
  regex: `^(@/|(\\.\\./){2,})(${names.join('|')})(/|$)`,
  message,
});

const unshipped = folders(
  ['dev', 'test', 'bench', 'scripts'],
  'Shipped code is handed its stand-ins by an entry point in dev/.',
);
const firebase = { regex: '^@?firebase', message: 'Reach Firebase through a service.' };
const react = { regex: '^(react|expo|zustand)', message: 'This layer runs without React.' };
const serverOnly = {
  regex: '^zod|findAbuse$',
  message: 'This is for the server, and stays out of the app.',
};

const paths = [
  {
    name: '@shopify/flash-list',
    importNames: ['FlashList'],
    message: 'Use components/ui/VirtualList, which keeps its scroll offset under another screen.',
  },
  { name: '@expo/vector-icons', message: 'Use components/ui/Icon, which loads one family.' },
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Alert does nothing in a browser. Use confirm() from hooks/shell/useConfirm.',
  },
];

const layer = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { paths, patterns: [unshipped, ...patterns] }] },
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
      // The type checker already proves these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  layer(['index.ts', '{app,constants,locales,types,utils}/**'], firebase, serverOnly),
  layer(
    ['domain/**'],
    firebase,
    react,
    serverOnly,
    folders([...APP_LAYERS, 'functions'], 'domain/ imports no other layer.'),
    { ...folders(['locales'], 'domain/ names messages by key only.'), allowTypeImports: true },
  ),
  layer(
    ['services/**'],
    serverOnly,
    folders(['hooks', 'components', 'app', 'functions'], 'A service knows only domain/ and SDKs.'),
  ),
  layer(
    ['hooks/**'],
    firebase,
    serverOnly,
    folders(['components', 'app', 'functions'], 'A hook returns data, and knows no view.'),
    {
      ...folders(['services'], 'Use services() from hooks/core/services.'),
      allowTypeImports: true,
    },
  ),
  layer(
    ['components/**'],
    firebase,
    serverOnly,
    folders(['services', 'app', 'functions'], 'A component gets its data from a hook.'),
  ),
  layer(
    ['functions/**'],
    react,
    folders(APP_LAYERS, 'The server shares only domain/ and locales/.'),
  ),
  {
    files: ['index.ts', '{app,components,hooks,services}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand the difference in from the entry point in dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use Start or End, which mirror in Hebrew.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour from constants/colors.',
        },
      ],
    },
  },
  {
    // Playwright's fixtures take `{}` when they need nothing, and call a `use` that isn't React's.
    files: ['test/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
