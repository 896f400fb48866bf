import type { Role } from '@/lib/permissions'

import { getMenuGroups } from './more-menu'

const CONTENT_ROUTES = ['Reminders', 'MediaLibrary', 'SavedReplies']
const APP_ROUTES = ['Accounts', 'Settings']

it.each<[Role, string[][]]>([
  ['admin', [CONTENT_ROUTES, ['Team', 'Insights', 'Automations', 'ActivityLog', 'BusinessProfile'], APP_ROUTES]],
  ['manager', [CONTENT_ROUTES, ['Team', 'Insights', 'Automations', 'ActivityLog'], APP_ROUTES]],
  ['agent', [CONTENT_ROUTES, ['Automations'], APP_ROUTES]],
  ['support', [['Reminders', 'SavedReplies'], APP_ROUTES]]
])('gives the %s role exactly its items', (role, expectedRoutes) => {
  const routes = getMenuGroups(role, ['workload']).map((items) => items.map(({ route }) => route))

  expect(routes).toEqual(expectedRoutes)
})

it('omits Team on a site without the workload capability', () => {
  expect(getMenuGroups('admin', []).flat()).not.toContainEqual(expect.objectContaining({ route: 'Team' }))
})
