const ES_MODULE_PACKAGES =
  '@shopify/react-native-skia|@material/material-color-utilities|@expo-google-fonts|tinybase|immer|culori|reanimated-color-picker|lucide-react-native|react-error-boundary|image-dimensions';
const DEVICE_TEST_GLOB = '**/*.device.test.ts?(x)';

const commonOptions = {
  roots: ['src', 'test', 'scripts', 'benchmarks'].map((directory) => `<rootDir>/${directory}`),
  testEnvironment: '<rootDir>/test/skia-environment.js',
};

/** Logic, storage and Skia pixels. Loads no React Native. */
const unitProject = {
  ...commonOptions,
  displayName: 'unit',
  testMatch: ['**/*.test.ts', `!${DEVICE_TEST_GLOB}`],
  testEnvironmentOptions: { customExportConditions: ['node', 'node-addons'] },
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}|expo/virtual)`, '/lib/commonjs/'],
  moduleNameMapper: { '^@shopify/react-native-skia$': '<rootDir>/test/headless-skia.js' },
  setupFilesAfterEnv: ['<rootDir>/test/configure-fast-check.ts'],
  // Globals are slow to resolve inside Jest's VM context, which per-pixel loops multiply.
  sandboxInjectedGlobals: ['Math'],
};

/** Routes and Expo module calls, under the preset of `platform`. */
function createDeviceProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [DEVICE_TEST_GLOB],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ES_MODULE_PACKAGES}|`),
    ),
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [unitProject, ...['ios', 'android'].map(createDeviceProject)],
};
