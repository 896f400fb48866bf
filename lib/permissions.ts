export const ROLES = ['admin', 'manager', 'agent', 'support'] as const
export type Role = (typeof ROLES)[number]

/** The single source for menus, routes, actions and chat visibility. What it does not list is open to every role. */
const ROLES_BY_PERMISSION = {
  sendTemplates: ['admin', 'manager', 'agent'],
  startChats: ['admin', 'manager', 'agent'],
  editContacts: ['admin', 'manager', 'agent'],
  useMediaLibrary: ['admin', 'manager', 'agent'],
  viewAutomations: ['admin', 'manager', 'agent'],
  viewAllChats: ['admin', 'manager'],
  assignChats: ['admin', 'manager'],
  blockContacts: ['admin', 'manager'],
  deleteMedia: ['admin', 'manager'],
  editAutomations: ['admin', 'manager'],
  editSavedReplies: ['admin', 'manager'],
  viewInsights: ['admin', 'manager'],
  viewActivityLog: ['admin', 'manager'],
  editBusinessProfile: ['admin']
} satisfies Record<string, Role[]>

export type Permission = keyof typeof ROLES_BY_PERMISSION

export interface Viewer {
  userId: string
  role: Role
}

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission]
  return allowedRoles.includes(role)
}

export function canViewChat(viewer: Viewer, assigneeId: string | null): boolean {
  return assigneeId === null || assigneeId === viewer.userId || hasPermission(viewer.role, 'viewAllChats')
}
