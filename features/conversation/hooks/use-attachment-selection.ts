import { useState } from 'react'

import type { MediaSource } from '@/features/media/schemas/media.schema'

import { addAttachments } from '../components/attachments/attachment-messages'

/** The files that are sent with the reply draft. */
export interface AttachmentSelection {
  attachments: MediaSource[]
  addAttachments: (added: MediaSource[]) => void
  removeAttachment: (removed: MediaSource) => void
  clearAttachments: () => void
}

export function useAttachmentSelection(): AttachmentSelection {
  const [attachments, setAttachments] = useState<MediaSource[]>([])
  return {
    attachments,
    addAttachments: (added) => setAttachments((current) => addAttachments(current, added)),
    removeAttachment: (removed) => setAttachments((current) => current.filter((attachment) => attachment !== removed)),
    clearAttachments: () => setAttachments([])
  }
}
