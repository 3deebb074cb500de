const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const PRODUCT_FILES = [
  'index.tsx',
  'AppRoot.tsx',
  '{app,components,constants,contexts,hooks,lib,types}/**/*.{ts,tsx}',
];
const TEST_FILES = ['**/__tests__/**'];

const DEVICE_PACKAGES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-firebase/*',
  'expo-brightness',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-keep-awake',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
];

const PHYSICAL_STYLE_KEY =
  '/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Width|Color|Radius))$/';
const TEXT_PROP_NAME =
  '/^(accessibilityHint|accessibilityLabel|aria-label|label|message|placeholder|title)$/';

/** Forbids the files in `target` to import from the directories in `sources`. */
const forbidImports = (target, sources) => ({ target, from: sources });

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'backend/',
    'ios/',
    'lib/api/schema.d.ts',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.config.js', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    // Playwright names a fixture's callback `use` and requires a destructured first parameter.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            forbidImports('.', ['dev', 'e2e', 'test']),
            forbidImports('components', ['app']),
            forbidImports('hooks', ['app', 'components']),
            forbidImports(
              ['constants', 'lib', 'types'],
              ['app', 'components', 'contexts', 'hooks'],
            ),
            forbidImports('components/ui', ['lib/api/schema.d.ts']),
            forbidImports(
              ['AppRoot.tsx', 'app', 'components', 'contexts', 'hooks'],
              ['lib/device'],
            ),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass the differing service in from the entry point.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Product code has no browser branch. Pass a service in from dev/index.tsx.',
        },
        {
          selector: `:matches(CallExpression[callee.object.name='StyleSheet'], JSXAttribute[name.name=/[sS]tyle$/]) ObjectExpression > Property[key.name=${PHYSICAL_STYLE_KEY}]`,
          message: 'Use the start or end property, which mirrors in right-to-left layouts.',
        },
        {
          selector: `JSXText[value=/[A-Za-z]/], JSXAttribute[name.name=${TEXT_PROP_NAME}] > Literal[value=/[A-Za-z]/], JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]`,
          message: 'Move user-visible text to constants/locales and render it with t().',
        },
      ],
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: [...TEST_FILES, 'lib/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: DEVICE_PACKAGES,
              message: 'Only lib/device imports device packages. Use the services context.',
            },
          ],
        },
      ],
    },
  },
]);
