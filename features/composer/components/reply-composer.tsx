import { type ReactElement, useState } from 'react'
import { useStore } from 'zustand'

import { AiBar } from '@/features/chat-ai/components/ai-bar'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useDraft, useDrafts } from '@/features/outbox/hooks/use-draft'
import { appendAttachments } from '@/features/outbox/utils/draft-content'
import { SavedReplyDropdown } from '@/features/saved-replies/components/saved-reply-dropdown'
import { SavedReplySheet } from '@/features/saved-replies/components/saved-reply-sheet'
import type { SavedReply } from '@/features/saved-replies/schemas/saved-reply.schema'
import { getShortcutInput } from '@/features/saved-replies/utils/saved-reply-search'

import type { ComposerControls } from '../hooks/use-composer-controls'
import { useReplySender } from '../hooks/use-reply-sender'
import { useVoiceRecording } from '../hooks/use-voice-recording'
import { SelectedAttachmentStrip } from './attachments/selected-attachment-strip'
import { CollisionDialog } from './collision-dialog'
import { ComposerPanel } from './composer-panel'
import { DraftQuote } from './draft-quote'
import { LocationSheet } from './location-sheet'
import { ReplyInputRow } from './reply-input-row'
import { DraftVoiceNote } from './voice/draft-voice-note'
import { LockHint } from './voice/lock-hint'
import { VoiceRecorder } from './voice/voice-recorder'

interface ReplyComposerProps {
  chat: Chat
  messages: TimelineMessage[]
  controls: ComposerControls
}

export function ReplyComposer({ chat, messages, controls }: ReplyComposerProps): ReactElement {
  const { inputRef, focusInput, openNote } = controls
  const drafts = useDrafts()
  const { text, replyTo, attachments, voiceNote } = useDraft(chat.id, 'reply')
  const { sendDraft, sendVoiceNote, sendSuggestion, sendLocation, collision } = useReplySender(chat, messages)
  const recording = useVoiceRecording(chat.id, sendVoiceNote)
  const recordingStatus = useStore(recording.store, ({ status }) => status)
  const isRecording = recordingStatus !== 'idle'
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  const [openSheet, setOpenSheet] = useState<'savedReplies' | 'location' | null>(null)
  const isInputVisible = !isRecording && voiceNote === null
  // On a small phone, the AI bar and the panel together would leave no room for messages.
  const hasAiBar = isInputVisible && !isPanelOpen && getShortcutInput(text) === null

  /** Puts the text of `reply` on a new line after `keptText`, and attaches its files. */
  function insertSavedReply(reply: SavedReply, keptText: string): void {
    drafts.updateDraft(chat.id, 'reply', {
      text: keptText === '' ? reply.text : `${keptText}\n${reply.text}`,
      attachments: appendAttachments(attachments, reply.media)
    })
    focusInput()
  }

  return (
    <>
      {isInputVisible && (
        <SavedReplyDropdown draftText={text} contact={chat.contact} onSelect={(reply) => insertSavedReply(reply, '')} />
      )}
      {hasAiBar && <AiBar onSendText={sendSuggestion} onFocusInput={focusInput} />}
      {replyTo && <DraftQuote chat={chat} message={replyTo} />}
      <SelectedAttachmentStrip
        attachments={attachments}
        onRemove={(source) => drafts.removeAttachment(chat.id, source)}
      />
      {recordingStatus === 'held' && <LockHint />}
      {voiceNote && !isRecording ? (
        <DraftVoiceNote chatId={chat.id} voiceNote={voiceNote} onSend={sendVoiceNote} />
      ) : (
        <ReplyInputRow
          chatId={chat.id}
          inputRef={inputRef}
          isPanelOpen={isPanelOpen}
          onPanelChange={setIsPanelOpen}
          onOpenSavedReplies={() => setOpenSheet('savedReplies')}
          onSend={sendDraft}
          isRecording={isRecording}
          recorder={<VoiceRecorder recording={recording} />}
        />
      )}
      <ComposerPanel
        chat={chat}
        isOpen={isPanelOpen && isInputVisible}
        onClose={() => setIsPanelOpen(false)}
        onAttach={(sources) => drafts.addAttachments(chat.id, sources)}
        onOpenSavedReplies={() => setOpenSheet('savedReplies')}
        onOpenLocation={() => setOpenSheet('location')}
        onAddNote={openNote}
      />
      {openSheet === 'savedReplies' && (
        <SavedReplySheet
          contact={chat.contact}
          onSelect={(reply) => insertSavedReply(reply, text.trimEnd())}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'location' && <LocationSheet onSend={sendLocation} onClose={() => setOpenSheet(null)} />}
      {collision && <CollisionDialog {...collision} />}
    </>
  )
}
