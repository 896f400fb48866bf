export const businessProfileKeys = { profile: ['business-profile'] as const }
