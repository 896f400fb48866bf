export const settingsKeys = {
  usedBytes: ['settings', 'used-bytes'] as const
}
