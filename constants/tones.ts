import type { ColorToken } from './colors'

/** Foreground and background pairs for tags, chips and tinted icons. */
export const TONES = {
  neutral: { foreground: 'windowNormalText', background: 'windowNormalContainer' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  action: { foreground: 'actionText', background: 'actionContainer' },
  success: { foreground: 'successText', background: 'successContainer' },
  warning: { foreground: 'windowWarningText', background: 'windowWarningContainer' },
  danger: { foreground: 'dangerText', background: 'dangerContainer' },
  expired: { foreground: 'windowExpiredText', background: 'windowExpiredContainer' },
  note: { foreground: 'noteAccent', background: 'noteContainer' },
  ai: { foreground: 'aiText', background: 'aiContainer' },
  order: { foreground: 'topicOrderText', background: 'topicOrderContainer' },
  booking: { foreground: 'topicBookingText', background: 'topicBookingContainer' },
  complaint: { foreground: 'topicComplaintText', background: 'topicComplaintContainer' },
  question: { foreground: 'topicQuestionText', background: 'topicQuestionContainer' },
  other: { foreground: 'topicOtherText', background: 'topicOtherContainer' },
  actionFill: { foreground: 'onFill', background: 'actionFill' },
  aiFill: { foreground: 'onFill', background: 'aiFill' }
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>

export type Tone = keyof typeof TONES
