const presets = {
  ios: require('jest-expo/ios/jest-preset'),
  android: require('jest-expo/android/jest-preset'),
};

const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'sonner-native',
  'uuid',
];

const projectFor = (platform) => {
  const { watchPlugins, ...preset } = presets[platform];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^#domain/(.*)$': '<rootDir>/../domain/$1',
      // The build that axios picks for React Native needs XMLHttpRequest, which Jest only pretends to have.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
};

module.exports = {
  projects: Object.keys(presets).map(projectFor),
  testTimeout: 180_000,
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  // A test that fails half-way can leave a reconnecting socket behind, which would hang the run.
  forceExit: true,
};
