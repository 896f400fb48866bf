export const templateKeys = {
  approved: ['templates', 'approved'] as const
}
