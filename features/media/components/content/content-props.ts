import type { ReactNode } from 'react'

import type { MediaSource } from '../../schemas/media.schema'
import type { MediaType } from '../../utils/media-type'
import type { ActiveTransfer } from '../transfer-progress'

export type ContentType = MediaType | 'sticker'

export interface ContentProps {
  source: MediaSource
  direction: 'in' | 'out'
  /** Null unless the upload is queued or in progress. */
  upload: ActiveTransfer | null
  onLongPress?: () => void
  /** The message's time and status, if no caption shows them. */
  metadata?: ReactNode
}

export const CARD_CLASSES = { in: 'bg-quote-incoming', out: 'bg-quote-outgoing' }
