import './phone-behavior.css'

import type { LayoutDirection } from '@/adapters/layout-direction'

export const previewLayoutDirection: LayoutDirection = {
  isRtl: () => document.dir === 'rtl',
  setRtl(isRtl) {
    document.dir = isRtl ? 'rtl' : 'ltr'
  },
  restartApp: async () => location.reload()
}
