import type { ReactElement, ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, type TextInput, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { MAX_CAPTION_LENGTH, MAX_TEXT_LENGTH } from '@/features/messages/schemas/message.schema'
import { useDraft, useDrafts } from '@/features/outbox/hooks/use-draft'
import { useSync } from '@/features/sync/hooks/use-sync'
import { countCharacters } from '@/lib/text/text-length'

import { ComposerField } from './composer-field'
import { FieldShortcuts } from './field-shortcuts'
import { LengthNotice } from './length-notice'
import { SendButton } from './send-button'

interface ReplyInputRowProps {
  chatId: string
  inputRef: Ref<TextInput>
  isPanelOpen: boolean
  onPanelChange: (isOpen: boolean) => void
  onOpenSavedReplies: () => void
  onSend: () => void
  isRecording: boolean
  /** Replaces the Send button while there is nothing to send. It covers the row while recording. */
  recorder: ReactNode
}

export function ReplyInputRow({
  chatId,
  inputRef,
  isPanelOpen,
  onPanelChange,
  onOpenSavedReplies,
  onSend,
  isRecording,
  recorder
}: ReplyInputRowProps): ReactElement {
  const { t } = useTranslation('composer')
  const sync = useSync()
  const drafts = useDrafts()
  const { text, attachments } = useDraft(chatId, 'reply')

  // With attachments, the text is their caption.
  const hasAttachments = attachments.length > 0
  const length = countCharacters(text.trim())
  const maxLength = hasAttachments ? MAX_CAPTION_LENGTH : MAX_TEXT_LENGTH
  const hasSendButton = !isRecording && (length > 0 || hasAttachments)

  function changeText(newText: string): void {
    drafts.setTypedText(chatId, 'reply', newText)
    if (newText !== '') sync.sendTyping(chatId)
  }

  function togglePanel(): void {
    Keyboard.dismiss()
    onPanelChange(!isPanelOpen)
  }

  return (
    <>
      <LengthNotice length={length} maxLength={maxLength} />
      <View className='flex-row items-end py-2 pe-3 ps-1'>
        <View aria-hidden={isRecording} className='flex-1 flex-row items-end'>
          <IconButton
            icon={isPanelOpen ? 'close' : 'add'}
            iconSize={28}
            color='actionText'
            label={t(isPanelOpen ? 'closeAttachments' : 'openAttachments')}
            onPress={togglePanel}
            className='-my-0.5 me-0.5'
          />
          <ComposerField
            ref={inputRef}
            aria-label={t('message')}
            placeholder={t(hasAttachments ? 'caption' : 'message')}
            value={text}
            onChangeText={changeText}
            onFocus={() => onPanelChange(false)}
            accessory={
              text === '' &&
              !hasAttachments && <FieldShortcuts chatId={chatId} onOpenSavedReplies={onOpenSavedReplies} />
            }
          />
        </View>
        {hasSendButton ? <SendButton kind='reply' isDisabled={length > maxLength} onPress={onSend} /> : recorder}
      </View>
    </>
  )
}
