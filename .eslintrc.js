const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/tools/**'],
  message: 'src/ must not import dev/ or tools/.',
};
const DEVICE_IMPORTS = {
  group: [
    '**/services/device',
    '**/services/device/**',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-fast-tflite',
    'react-native-haptic-feedback',
    'react-native-permissions',
    'react-native-sound',
    'react-native-vision-camera',
    'react-native-worklets-core',
    'vision-camera-resize-plugin',
  ],
  message: 'Only src/services/device/ may import device libraries. Use the Services interface.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', '@react-navigation/*'],
  message: 'This directory is pure logic and must not import React or React Native.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app is offline: network APIs are forbidden in src/.';

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['.cache/', 'android/', 'coverage/', 'ios/'],
  env: { es2022: true },
  rules: { curly: 'error' },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...NETWORK_GLOBALS.map(property => ({ property, message: NETWORK_MESSAGE })),
        ],
      },
    },
    restrictImports(['src/**'], [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS]),
    restrictImports(['src/services/device/**'], [DEVELOPMENT_IMPORTS]),
    restrictImports(
      ['src/{counting,pose,stats,storage}/**'],
      [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS, REACT_IMPORTS],
    ),
    {
      // worklets-core evaluates worklets without block scope or function hoisting.
      files: ['src/pose/**', 'src/services/device/**/*.ts'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-shadow': 'error',
        '@typescript-eslint/no-use-before-define': 'error',
        'no-loop-func': 'error',
      },
    },
    { files: ['jest.setup.js'], env: { jest: true } },
  ],
};
