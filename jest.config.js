const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  'phosphor-react-native',
  'fast-check',
  'pure-rand',
  'hono',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

/** Files named `*.test.tsx` render components, so they run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  // With an empty cache, the first screen test also transforms the whole app.
  testTimeout: 300_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,server,test,tools}/**/*.test.ts'],
      transform: {
        '\\.[cm]?[jt]sx?$': 'babel-jest',
        '\\.(m4a|webp|png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
