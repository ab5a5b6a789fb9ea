require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The tests expect US formats, whatever the locale of the machine.
for (const name of ['DateTimeFormat', 'NumberFormat']) {
  const Formatter = Intl[name];
  Intl[name] = function createFormatter(locales = 'en-US', options) {
    return new Formatter(locales, options);
  };
}

// Errors are collected instead of thrown, since React catches exceptions from its own logging.
const consoleErrors = [];
console.error = (...values) => consoleErrors.push(require('node:util').format(...values));

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test called console.error:\n${messages.join('\n')}`);
  }
});
