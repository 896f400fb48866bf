/* eslint-disable no-console -- Legend List's DOM build passes phone-only props to its element, and React warns about each. */

const NATIVE_PROP_NAMES: unknown[] = ['keyboardDismissMode', 'keyboardShouldPersistTaps']

const logError = console.error

console.error = (...values: unknown[]): void => {
  if (!values.some((value) => NATIVE_PROP_NAMES.includes(value))) logError(...values)
}
