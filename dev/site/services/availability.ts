import type { Availability, TeamMember } from '@/features/accounts/schemas/team.schema'

import type { Site } from '../site'
import { getConnections } from './socket-events'

export function setAvailability(site: Site, member: TeamMember, { isAway, awayUntil }: Availability): TeamMember {
  Object.assign(member, { isAway, awayUntil: isAway ? awayUntil : null })
  for (const { socket } of getConnections(site, '/')) socket.emit('team.updated', { member })
  return member
}
