export const TOPICS = ['order', 'booking', 'complaint', 'question', 'other'] as const
export type Topic = (typeof TOPICS)[number]
