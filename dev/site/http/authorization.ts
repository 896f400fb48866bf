import type { Request } from 'express'

import type { TeamMember } from '@/features/accounts/schemas/team.schema'
import { hasPermission, type Permission } from '@/lib/permissions'

import { getTeamMember } from '../services/team'
import type { Device, Site } from '../site'
import { SiteError } from './site-error'

export function authenticateDevice(site: Site, request: Request): Device {
  const token = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1]
  const device = site.devicesByToken.get(token ?? '')
  if (!device) throw new SiteError(401, 'unauthorized', 'The device token is missing or revoked')
  return device
}

export function assertPermission(user: TeamMember, permission: Permission): void {
  if (!hasPermission(user.role, permission)) {
    throw new SiteError(403, 'forbidden', `Role ${user.role} lacks the permission ${permission}`)
  }
}

/** Returns the request's user. Throws a 401 without a valid token and a 403 without `permission`. */
export function authorizeUser(site: Site, request: Request, permission?: Permission): TeamMember {
  const user = getTeamMember(site, authenticateDevice(site, request).userId)
  if (permission) assertPermission(user, permission)
  return user
}
