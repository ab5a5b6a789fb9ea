// eslint-disable-next-line @react-native/no-deep-imports -- This is Jest's public preset path.
const { testEnvironment } = require('react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * A Jest environment with a global `setTimeZone(name)` that switches the zone of `Date` and `Intl`
 * until the test ends. A test cannot do so itself, because its `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.originalTimeZone;
    }
  }
};
