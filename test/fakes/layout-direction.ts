import type { LayoutDirection } from '@/adapters/layout-direction'

/** Like a phone, applies a new direction only on restart. */
export function createFakeLayoutDirection() {
  let isRtl = false
  let isRtlAfterRestart = false
  let restartCount = 0

  const layoutDirection: LayoutDirection = {
    isRtl: () => isRtl,
    setRtl(value) {
      isRtlAfterRestart = value
    },
    async restartApp() {
      isRtl = isRtlAfterRestart
      restartCount += 1
    }
  }

  return { ...layoutDirection, getRestartCount: () => restartCount }
}
