const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** For each directory of src/, the directories that it may not import. */
const FORBIDDEN_LAYERS = {
  core: ['platform', 'rendering', 'storage', 'components', 'features', 'app'],
  platform: ['rendering', 'storage', 'components', 'features', 'app'],
  rendering: ['storage', 'components', 'features', 'app'],
  storage: ['rendering', 'components', 'features', 'app'],
  components: ['rendering', 'storage', 'features', 'app'],
  features: ['app'],
};
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'android/', 'ios/', '**/expo-env.d.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './e2e', './scripts', './benchmarks'] },
            ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
              target: `./src/${layer}`,
              from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|@shopify|@react)' }] }],
    },
  },
]);
