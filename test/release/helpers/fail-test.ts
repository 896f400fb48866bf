/** Throws outside the bundle's call stack, where the app cannot catch it and Playwright fails the running test. */
export function failTest(error: unknown) {
  setImmediate(() => {
    throw error
  })
}
