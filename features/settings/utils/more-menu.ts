import type { IconName } from '@/components/ui/icon'
import type { Capability } from '@/lib/network/site-profile'
import { hasPermission, type Permission, type Role } from '@/lib/permissions'

export interface MenuItem {
  route:
    | 'Reminders'
    | 'MediaLibrary'
    | 'SavedReplies'
    | 'Team'
    | 'Insights'
    | 'Automations'
    | 'ActivityLog'
    | 'BusinessProfile'
    | 'Accounts'
    | 'Settings'
  icon: IconName
  permission?: Permission
  capability?: Capability
}

const MENU_GROUPS: MenuItem[][] = [
  [
    { route: 'Reminders', icon: 'alarm-outline' },
    { route: 'MediaLibrary', icon: 'images-outline', permission: 'useMediaLibrary' },
    { route: 'SavedReplies', icon: 'flash-outline' }
  ],
  [
    { route: 'Team', icon: 'people-outline', permission: 'assignChats', capability: 'workload' },
    { route: 'Insights', icon: 'stats-chart-outline', permission: 'viewInsights' },
    { route: 'Automations', icon: 'git-branch-outline', permission: 'viewAutomations' },
    { route: 'ActivityLog', icon: 'list-outline', permission: 'viewActivityLog' },
    { route: 'BusinessProfile', icon: 'storefront-outline', permission: 'editBusinessProfile' }
  ],
  [
    { route: 'Accounts', icon: 'swap-horizontal-outline' },
    { route: 'Settings', icon: 'settings-outline' }
  ]
]

/** Returns the groups of the More screen with the items that `role` and `capabilities` allow; an empty group is omitted. */
export function getMenuGroups(role: Role, capabilities: string[]): MenuItem[][] {
  return MENU_GROUPS.map((items) =>
    items
      .filter(({ permission }) => !permission || hasPermission(role, permission))
      .filter(({ capability }) => !capability || capabilities.includes(capability))
  ).filter((items) => items.length > 0)
}
