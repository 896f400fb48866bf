import { CAPABILITIES, type Capability } from '@/lib/network/site-profile'

import { assertRule, CheckError } from '../assertions'
import type { CheckGroup } from '../check'
import { ASSIGN_ON_REPLY_CHECKS } from './capabilities/assign-on-reply'
import { AVAILABILITY_CHECKS } from './capabilities/availability'
import { BLOCKING_CHECKS } from './capabilities/blocking'
import { CHAT_SEARCH_CHECKS } from './capabilities/chat-search'
import { CONTACT_DETAILS_CHECKS } from './capabilities/contact-details'
import { LOCATIONS_CHECKS } from './capabilities/locations'
import { MEDIA_SOURCES_CHECKS } from './capabilities/media-sources'
import { MENTIONS_CHECKS } from './capabilities/mentions'
import { METHOD_OVERRIDE_CHECKS } from './capabilities/method-override'
import { SAVED_REPLY_MEDIA_CHECKS } from './capabilities/saved-reply-media'
import { WAVEFORMS_CHECKS } from './capabilities/waveforms'
import { WORKLOAD_CHECKS } from './capabilities/workload'

const CHECKS_BY_CAPABILITY: Partial<Record<Capability, CheckGroup>> = {
  assign_on_reply: ASSIGN_ON_REPLY_CHECKS,
  availability: AVAILABILITY_CHECKS,
  blocking: BLOCKING_CHECKS,
  chat_search: CHAT_SEARCH_CHECKS,
  contact_details: CONTACT_DETAILS_CHECKS,
  locations: LOCATIONS_CHECKS,
  saved_reply_media: SAVED_REPLY_MEDIA_CHECKS,
  media_sources: MEDIA_SOURCES_CHECKS,
  mentions: MENTIONS_CHECKS,
  method_override: METHOD_OVERRIDE_CHECKS,
  waveforms: WAVEFORMS_CHECKS,
  workload: WORKLOAD_CHECKS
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
