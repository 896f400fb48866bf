import type { PlatformName } from '@/dev/scripts/release-bundles'

import { expect, test as baseTest } from '../../browser/helpers/fixtures'
import { createPhoneDriver, type PhoneDriver } from './phone-driver'
import { launchBundle } from './runtime'

export interface ReleaseOptions {
  platform: PlatformName
}

export const test = baseTest.extend<ReleaseOptions & { phone: PhoneDriver }>({
  platform: ['android', { option: true }],

  phone: async ({ platform, sites }, provide) => {
    const runtime = launchBundle(platform, sites.server.origin)
    await provide(createPhoneDriver(runtime.viewTree))
    runtime.stopTimers()
  }
})

export { expect }
