import type { ReactNode } from 'react'

import type { TimelineMessage } from '../utils/timeline-message'

export interface MessageContentProps {
  message: TimelineMessage
  /** Shown between the message's text and its time. */
  translation?: ReactNode
  /** The uploaded fraction of a pending message's attachment. */
  uploadProgress?: number | null
  onCancelUpload?: () => void
  /** A control inside a bubble takes the touch from the bubble, so it needs the bubble's handler too. */
  onLongPress?: () => void
}
