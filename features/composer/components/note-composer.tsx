import { type ReactElement, type Ref, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInput, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text, TextSpan } from '@/components/ui/text'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { MAX_TEXT_LENGTH } from '@/features/messages/schemas/message.schema'
import { completeMention, findMentionInput, type MentionInput } from '@/features/messages/utils/mentions'
import { useDraft } from '@/features/outbox/hooks/use-draft'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { useCapability } from '@/hooks/use-capability'
import { reportError } from '@/lib/error-reporter'
import { countCharacters } from '@/lib/text/text-length'

import { useNoteMentions } from '../hooks/use-note-mentions'
import { ComposerField } from './composer-field'
import { LengthNotice } from './length-notice'
import { MentionDropdown } from './mention-dropdown'
import { SendButton } from './send-button'

interface NoteComposerProps {
  chat: Pick<Chat, 'id' | 'assigneeId'>
  inputRef: Ref<TextInput>
  onClose: () => void
}

/** Reads only the note draft and queues only notes, so its text has no path to the customer. */
export function NoteComposer({ chat: { id: chatId, assigneeId }, inputRef, onClose }: NoteComposerProps): ReactElement {
  const { t } = useTranslation('composer')
  const outbox = useOutbox()
  const { text } = useDraft(chatId, 'note')
  const body = text.trim()
  const length = countCharacters(body)
  const canMention = useCapability('mentions')
  const [cursorIndex, setCursorIndex] = useState(text.length)
  const mentionInput = canMention ? findMentionInput(text, cursorIndex) : null
  const { mentionedUserIds, memberWithoutAccess } = useNoteMentions(body, assigneeId)

  function insertMention(input: MentionInput, name: string): void {
    const completion = completeMention(text, input, name)
    outbox.drafts.updateDraft(chatId, 'note', { text: completion.text })
    setCursorIndex(completion.cursorIndex)
  }

  function addNote(): void {
    outbox.enqueueMessages(chatId, [{ content: { type: 'note', body, mentionedUserIds } }], 'note').catch(reportError)
  }

  return (
    <>
      {mentionInput && (
        <MentionDropdown
          query={mentionInput.query}
          assigneeId={assigneeId}
          onSelect={({ name }) => insertMention(mentionInput, name)}
        />
      )}
      <View className='-mb-2 flex-row items-center gap-1.5 pe-2.5 ps-4'>
        <Icon name='eye-off-outline' size={16} color='noteAccent' />
        <Text variant='label' color='noteAccent' className='flex-1 font-normal'>
          <TextSpan className='font-semibold'>{t('privateNote.title')}</TextSpan> · {t('privateNote.audience')}
        </Text>
        <IconButton icon='close' iconSize={20} color='noteAccent' label={t('privateNote.close')} onPress={onClose} />
      </View>
      {memberWithoutAccess && (
        <Text variant='caption' color='noteText' role='alert' className='px-4 pt-1'>
          {t('mentions.noAccess', { name: memberWithoutAccess.name })}
        </Text>
      )}
      <LengthNotice length={length} maxLength={MAX_TEXT_LENGTH} />
      <View className='flex-row items-end px-3 py-2'>
        <ComposerField
          ref={inputRef}
          aria-label={t('privateNote.title')}
          placeholder={t(canMention ? 'mentions.placeholder' : 'privateNote.placeholder')}
          color='noteText'
          placeholderColor='noteAccent'
          value={text}
          onChangeText={(newText) => outbox.drafts.setTypedText(chatId, 'note', newText)}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
          className='bg-note-accent/10'
        />
        <SendButton kind='note' isDisabled={length === 0 || length > MAX_TEXT_LENGTH} onPress={addNote} />
      </View>
    </>
  )
}
