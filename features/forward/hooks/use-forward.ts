import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'

import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'

import { forwardMessage } from '../store/forward-message'

export interface ForwardStatus {
  isPending: boolean
  /** The downloaded fraction of the message's file, or null when no download is in progress. */
  downloadProgress: number | null
  error: Error | null
}

interface Forward extends ForwardStatus {
  forwardToChats: (chatIds: string[], onSuccess: () => void) => void
}

export function useForward(message: Message, onQueued: (chatId: string) => void): Forward {
  const outbox = useOutbox()
  const files = useAccountFiles()
  const [downloadProgress, setDownloadProgress] = useState<number | null>(null)
  const downloadRef = useRef<AbortController>(null)

  const { mutate, isPending, error } = useMutation({
    mutationFn(chatIds: string[]) {
      downloadRef.current = new AbortController()
      const { signal } = downloadRef.current
      return forwardMessage({ outbox, files }, { message, chatIds, signal, onProgress: setDownloadProgress, onQueued })
    },
    onSettled: () => setDownloadProgress(null),
    meta: { hasInlineError: true }
  })

  // Leaving the screen during the download forwards nothing.
  useEffect(() => () => downloadRef.current?.abort(), [])

  return { isPending, downloadProgress, error, forwardToChats: (chatIds, onSuccess) => mutate(chatIds, { onSuccess }) }
}
