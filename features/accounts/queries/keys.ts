export const accountKeys = {
  currentUser: ['current-user'] as const,
  team: ['team'] as const
}
