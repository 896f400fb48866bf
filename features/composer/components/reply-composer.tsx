import { type ReactElement, useState } from 'react'

import { AiBar } from '@/features/chat-ai/components/ai-bar'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useDraft, useDrafts } from '@/features/outbox/hooks/use-draft'
import { SavedReplyDropdown } from '@/features/saved-replies/components/saved-reply-dropdown'
import { getShortcutInput } from '@/features/saved-replies/utils/saved-reply-search'

import type { AttachmentSelection } from '../hooks/use-attachment-selection'
import type { ComposerControls } from '../hooks/use-composer-controls'
import { useReplySender } from '../hooks/use-reply-sender'
import { SelectedAttachmentStrip } from './attachments/selected-attachment-strip'
import { CollisionDialog } from './collision-dialog'
import { ComposerPanel } from './composer-panel'
import { DraftQuote } from './draft-quote'
import { ReplyInputRow } from './reply-input-row'
import { VoiceRecorder } from './voice/voice-recorder'

interface ReplyComposerProps {
  chat: Chat
  messages: TimelineMessage[]
  controls: ComposerControls
  selection: AttachmentSelection
}

export function ReplyComposer({ chat, messages, controls, selection }: ReplyComposerProps): ReactElement {
  const { inputRef, focusInput, openNote, isRecording, setIsRecording } = controls
  const drafts = useDrafts()
  const { text, replyTo } = useDraft(chat.id, 'reply')
  const { sendDraft, sendRecording, sendSuggestion, collision } = useReplySender(chat, messages, selection)
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  const hasAiBar = !isRecording && getShortcutInput(text) === null

  function replaceText(newText: string): void {
    drafts.updateDraft(chat.id, 'reply', { text: newText })
    focusInput()
  }

  function appendText(addedText: string): void {
    replaceText(text.trim() === '' ? addedText : `${text.trimEnd()}\n${addedText}`)
  }

  return (
    <>
      <SavedReplyDropdown draftText={text} contact={chat.contact} onSelect={replaceText} />
      {hasAiBar && <AiBar onSendText={sendSuggestion} onFocusInput={focusInput} />}
      {replyTo && <DraftQuote chat={chat} message={replyTo} />}
      <SelectedAttachmentStrip attachments={selection.attachments} onRemove={selection.discardAttachment} />
      <ReplyInputRow
        chatId={chat.id}
        inputRef={inputRef}
        hasAttachments={selection.attachments.length > 0}
        isPanelOpen={isPanelOpen}
        onPanelChange={setIsPanelOpen}
        onSend={sendDraft}
        isRecording={isRecording}
        recorder={<VoiceRecorder onRecorded={sendRecording} onActiveChange={setIsRecording} />}
      />
      <ComposerPanel
        chat={chat}
        isOpen={isPanelOpen && !isRecording}
        onClose={() => setIsPanelOpen(false)}
        onAttach={selection.addAttachments}
        onInsertText={appendText}
        onAddNote={openNote}
      />
      {collision && <CollisionDialog {...collision} />}
    </>
  )
}
