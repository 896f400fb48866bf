const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment)

/**
 * Runs a test file in a time zone with daylight saving changes. A test cannot set `TZ` itself, because its
 * `process.env` is a copy.
 */
module.exports = class LondonEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone

  async setup() {
    await super.setup()
    process.env.TZ = 'Europe/London'
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone
    await super.teardown()
  }
}
