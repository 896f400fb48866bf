import * as z from 'zod'

import type { CurrentUser } from '@/features/accounts/schemas/team.schema'
import { hasPermission } from '@/lib/permissions'

import type { Check } from '../check'
import { getEndpoint, type Route, ROUTES } from '../endpoints'
import { assertErrorResponse } from '../error-response'
import { checkPaging } from './paging'

function createRouteChecks(route: Route, user: CurrentUser): Check[] {
  const { permission, capability, response, sampleQuery: query } = getEndpoint(route)
  if (capability && !user.capabilities.includes(capability)) return []
  if (permission && !hasPermission(user.role, permission)) {
    return [
      {
        title: `${route} refuses the role ${user.role}`,
        run: async ({ client }) => assertErrorResponse(await client.sendRequest(route, { query }), 403)
      }
    ]
  }

  const checks: Check[] = [
    { title: `${route} has the documented shape`, run: ({ client }) => client.fetchBody(route, { query }) }
  ]
  if (response instanceof z.ZodObject && 'nextCursor' in response.shape) {
    checks.push({
      title: `${route} continues at nextCursor`,
      run: ({ client }) => checkPaging(client, route, { query })
    })
  }
  return checks
}

/** Derives the checks of every GET in the endpoint table that needs no record ID. */
export function createEndpointChecks(user: CurrentUser): Check[] {
  return ROUTES.filter((route) => route.startsWith('GET ') && !route.includes(':id')).flatMap((route) =>
    createRouteChecks(route, user)
  )
}
