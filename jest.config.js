const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@sayem314',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-native',
  'uuid',
  'vision-camera-resize-plugin',
];

module.exports = {
  preset: 'react-native',
  roots: ['__tests__', 'dev', 'src', 'tools'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  // The first render in a worker also transforms React Native, which is slow on a cold cache.
  testTimeout: 60_000,
  maxWorkers: '100%',
  setupFilesAfterEnv: ['./jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Metro resolves gesture-handler to its source, whose worklets the Babel plugin can process.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};
