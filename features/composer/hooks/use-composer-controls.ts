import { type RefObject, useEffect, useRef, useState } from 'react'
import type { TextInput } from 'react-native'

import { type Message, quotedMessageSchema } from '@/features/messages/schemas/message.schema'
import { useDrafts } from '@/features/outbox/hooks/use-draft'
import type { DraftKind } from '@/features/outbox/schemas/draft.schema'
import { isDraftEmpty } from '@/features/outbox/utils/draft-content'

export interface ComposerControls {
  mode: DraftKind
  inputRef: RefObject<TextInput | null>
  focusInput: () => void
  quoteMessage: (message: Message) => void
  openNote: () => void
  closeNote: () => void
}

/** The composer's mode and focus. It does not subscribe to the drafts, so a keystroke does not render its caller. */
export function useComposerControls(chatId: string, isWindowExpired: boolean): ComposerControls {
  const drafts = useDrafts()
  const inputRef = useRef<TextInput>(null)
  const [focusRequestCount, setFocusRequestCount] = useState(0)
  const [mode, setMode] = useState<DraftKind>(() => {
    const hasOnlyNoteDraft =
      drafts.getDraft(chatId, 'note').text !== '' && isDraftEmpty(drafts.getDraft(chatId, 'reply'))
    return hasOnlyNoteDraft && !isWindowExpired ? 'note' : 'reply'
  })

  // Each mode has its own input, which can take the focus only after it has mounted.
  useEffect(() => {
    if (focusRequestCount > 0) inputRef.current?.focus()
  }, [focusRequestCount])

  function focusInput(): void {
    setFocusRequestCount((count) => count + 1)
  }

  function quoteMessage(message: Message): void {
    drafts.updateDraft(chatId, 'reply', { replyTo: quotedMessageSchema.parse(message) })
    setMode('reply')
    focusInput()
  }

  function openNote(): void {
    setMode('note')
    focusInput()
  }

  return { mode, inputRef, focusInput, quoteMessage, openNote, closeNote: () => setMode('reply') }
}
