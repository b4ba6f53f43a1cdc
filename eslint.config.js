const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const reactNative = require('eslint-plugin-react-native');
const sonarjs = require('eslint-plugin-sonarjs');
const unicorn = require('eslint-plugin-unicorn').default;
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** From the top down. A layer may import only those after it, and none may import `dev/`. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'i18n', 'theme', 'domain'];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
}));

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'artifacts', 'ios', 'android']),
  expo,
  unicorn.configs.recommended,
  sonarjs.configs.recommended,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'max-lines': ['error', 220],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // Null is React's "nothing", and JSON's.
      'unicorn/no-null': 'off',
      // "props", "ref" and "params" are the frameworks' own words.
      'unicorn/prevent-abbreviations': 'off',
      // Metro, Expo's config and the scripts are all loaded as CommonJS.
      'unicorn/prefer-module': 'off',
      'unicorn/prefer-top-level-await': 'off',
      'unicorn/no-array-reduce': 'off',
      'unicorn/consistent-function-scoping': ['error', { checkArrowFunctions: false }],
      // The copying array methods cannot be counted on in Hermes.
      'unicorn/no-array-reverse': 'off',
      'sonarjs/no-misleading-array-reverse': 'off',
      // TypeScript makes this check, and without the false alarms.
      'sonarjs/different-types-comparison': 'off',
      'unicorn/filename-case': ['error', { case: 'kebabCase', ignore: [/^\[/] }],
      // A ReactNode is of many types by design, and props are never written to.
      'sonarjs/function-return-type': 'off',
      'sonarjs/prefer-read-only-props': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...upwardImports, { target: ['src', 'index.ts'], from: ['dev', 'test'] }] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/i18n/{de,en,fr}.ts', ...TESTS], rules: { 'max-lines': 'off' } },
  // Tests type addresses that the app must refuse.
  { files: TESTS, rules: { 'sonarjs/no-clear-text-protocols': 'off' } },
  // These use the test runner to make pictures and figures.
  { files: ['e2e/{bench,screenshots}/**'], rules: { 'sonarjs/assertions-in-tests': 'off' } },
  { files: ['src/i18n/plural-rules.ts'], rules: { 'unicorn/no-empty-file': 'off' } },
  prettier,
);
