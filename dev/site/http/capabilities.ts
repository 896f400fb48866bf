import type { Request } from 'express'

import type { Capability } from '@/lib/network/site-profile'

import type { Site } from '../site'
import { SiteError } from './site-error'

/** Adds to the list that the `unknown-requests` control call returns. */
export function recordUnknownRequest(site: Site, request: Request, reason: string): void {
  site.state.unknownRequests.push(`${request.method} ${request.path}: ${reason}`)
}

/** Records the request as unknown and throws a 404, unless the site declares `capability`. */
export function assertCapability(site: Site, request: Request, capability: Capability): void {
  if (site.state.capabilities.includes(capability)) return
  recordUnknownRequest(site, request, `undeclared capability ${capability}`)
  throw new SiteError(404, 'not_found', `The site does not declare the capability ${capability}`)
}
