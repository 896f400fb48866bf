import { CAPABILITIES, type Capability } from '@/lib/network/site-profile'

import { assertRule, CheckError } from '../assertions'
import type { CheckGroup } from '../check'
import { MEDIA_SOURCES_CHECKS } from './capabilities/media-sources'
import { METHOD_OVERRIDE_CHECKS } from './capabilities/method-override'

const CHECKS_BY_CAPABILITY: Partial<Record<Capability, CheckGroup>> = {
  media_sources: MEDIA_SOURCES_CHECKS,
  method_override: METHOD_OVERRIDE_CHECKS
}

/** Returns the checks of a name in the `capabilities` of `/me`. A name without checks still gets a line. */
export function getCapabilityChecks(name: string): CheckGroup {
  const capability = CAPABILITIES.find((knownName) => knownName === name)

  async function reportUnchecked(): Promise<void> {
    const fix = 'Use a name from site-api.md. The app ignores any other.'
    assertRule(capability !== undefined, { field: 'capabilities', received: name, fix, isOptional: true })
    throw new CheckError('skip', 'This capability has no check of its own.')
  }

  const group = capability && CHECKS_BY_CAPABILITY[capability]
  return group ?? { checks: [{ title: `GET /me declares ${name}`, run: reportUnchecked }] }
}
