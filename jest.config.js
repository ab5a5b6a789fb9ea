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
  setupFilesAfterEnv: ['./jest.setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
