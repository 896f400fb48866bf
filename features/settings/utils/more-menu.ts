import type { IconName } from '@/components/ui/icon'
import { hasPermission, type Permission, type Role } from '@/lib/permissions'

export interface MenuItem {
  route:
    | 'Reminders'
    | 'MediaLibrary'
    | 'SavedReplies'
    | 'Insights'
    | 'Automations'
    | 'ActivityLog'
    | 'BusinessProfile'
    | 'Accounts'
    | 'Settings'
  icon: IconName
  permission?: Permission
}

const MENU_GROUPS: MenuItem[][] = [
  [
    { route: 'Reminders', icon: 'alarm-outline' },
    { route: 'MediaLibrary', icon: 'images-outline', permission: 'useMediaLibrary' },
    { route: 'SavedReplies', icon: 'flash-outline' }
  ],
  [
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

/** Returns the groups of the More screen with the items that `role` may open; an empty group is omitted. */
export function getMenuGroups(role: Role): MenuItem[][] {
  return MENU_GROUPS.map((items) =>
    items.filter(({ permission }) => !permission || hasPermission(role, permission))
  ).filter((items) => items.length > 0)
}
