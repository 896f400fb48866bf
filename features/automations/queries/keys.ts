export const automationKeys = { list: ['automations'] as const }
