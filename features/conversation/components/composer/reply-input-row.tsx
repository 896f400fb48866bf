import { useNavigation } from '@react-navigation/native'
import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, type TextInput, View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import type { LocalFile } from '@/features/media/schemas/media.schema'
import { MAX_CAPTION_LENGTH, MAX_TEXT_LENGTH } from '@/features/messages/schemas/message.schema'
import { useDraft, useDrafts } from '@/features/outbox/hooks/use-draft'
import { useSync } from '@/features/sync/hooks/use-sync'

import { countCharacters } from '../../utils/text-length'
import { VoiceRecorder } from '../voice/voice-recorder'
import { ComposerField } from './composer-field'
import { LengthNotice } from './length-notice'
import { SendButton } from './send-button'

interface ReplyInputRowProps {
  chatId: string
  inputRef: Ref<TextInput>
  /** With attachments, the draft is their caption. */
  hasAttachments: boolean
  isPanelOpen: boolean
  onPanelChange: (isOpen: boolean) => void
  onSend: () => void
  onRecorded: (recording: LocalFile) => void
}

export function ReplyInputRow({
  chatId,
  inputRef,
  hasAttachments,
  isPanelOpen,
  onPanelChange,
  onSend,
  onRecorded
}: ReplyInputRowProps): ReactElement {
  const { t } = useTranslation('conversation')
  const navigation = useNavigation()
  const sync = useSync()
  const drafts = useDrafts()
  const canSendTemplates = usePermission('sendTemplates')
  const { text } = useDraft(chatId, 'reply')

  const length = countCharacters(text.trim())
  const maxLength = hasAttachments ? MAX_CAPTION_LENGTH : MAX_TEXT_LENGTH

  function changeText(newText: string): void {
    drafts.updateDraft(chatId, 'reply', { text: newText })
    if (newText !== '') sync.sendTyping(chatId)
  }

  function togglePanel(): void {
    Keyboard.dismiss()
    onPanelChange(!isPanelOpen)
  }

  return (
    <>
      <LengthNotice length={length} maxLength={maxLength} />
      <View className='flex-row items-end px-3 py-2'>
        <IconButton
          icon={isPanelOpen ? 'close' : 'add'}
          iconSize={28}
          color='actionText'
          label={t(isPanelOpen ? 'composer.closeAttachments' : 'composer.openAttachments')}
          onPress={togglePanel}
          className='-my-0.5 -ms-2 me-0.5'
        />
        <ComposerField
          ref={inputRef}
          aria-label={t('composer.message')}
          placeholder={t(hasAttachments ? 'composer.caption' : 'composer.message')}
          value={text}
          onChangeText={changeText}
          onFocus={() => onPanelChange(false)}
          accessory={
            canSendTemplates &&
            text === '' && (
              <IconButton
                icon='reader-outline'
                iconSize={22}
                label={t('composer.chooseTemplate')}
                onPress={() => navigation.navigate('TemplatePicker', { chatId })}
                className='-my-0.5 -ms-3'
              />
            )
          }
        />
        {length > 0 || hasAttachments ? (
          <SendButton kind='reply' isDisabled={length > maxLength} onPress={onSend} />
        ) : (
          <VoiceRecorder onRecorded={onRecorded} />
        )}
      </View>
    </>
  )
}
