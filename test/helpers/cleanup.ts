type Cleanup = () => unknown

const cleanups: Cleanup[] = []

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup) {
  cleanups.push(cleanup)
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup()
}
