import { useState } from 'react'

import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import type { MediaSource } from '@/features/media/schemas/media.schema'

import { addAttachments } from '../utils/attachment-messages'
import { deletePickedFiles, usePickedFileCleanup } from '../utils/picked-files'

/** The files that are sent with the reply draft. */
export interface AttachmentSelection {
  attachments: MediaSource[]
  addAttachments: (added: MediaSource[]) => void
  /** Leaves the files on the device, for the caller to send or delete. */
  removeAttachments: (removed: MediaSource[]) => void
  discardAttachment: (discarded: MediaSource) => void
}

export function useAttachmentSelection(): AttachmentSelection {
  const files = useAccountFiles()
  const [attachments, setAttachments] = useState<MediaSource[]>([])
  usePickedFileCleanup(attachments)

  function removeAttachments(removed: MediaSource[]): void {
    setAttachments((current) => current.filter((attachment) => !removed.includes(attachment)))
  }

  return {
    attachments,
    addAttachments: (added) => setAttachments((current) => addAttachments(current, added)),
    removeAttachments,
    discardAttachment: (discarded) => {
      removeAttachments([discarded])
      deletePickedFiles(files, [discarded])
    }
  }
}
