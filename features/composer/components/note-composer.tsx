import type { ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInput, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text, TextSpan } from '@/components/ui/text'
import { MAX_TEXT_LENGTH } from '@/features/messages/schemas/message.schema'
import { useDraft } from '@/features/outbox/hooks/use-draft'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { reportError } from '@/lib/error-reporter'
import { countCharacters } from '@/lib/text/text-length'

import { ComposerField } from './composer-field'
import { LengthNotice } from './length-notice'
import { SendButton } from './send-button'

interface NoteComposerProps {
  chatId: string
  inputRef: Ref<TextInput>
  onClose: () => void
}

/** Reads only the note draft and queues only notes, so its text has no path to the customer. */
export function NoteComposer({ chatId, inputRef, onClose }: NoteComposerProps): ReactElement {
  const { t } = useTranslation('composer')
  const outbox = useOutbox()
  const { text } = useDraft(chatId, 'note')
  const body = text.trim()
  const length = countCharacters(body)

  function addNote(): void {
    outbox.enqueueMessages(chatId, [{ content: { type: 'note', body } }], 'note').catch(reportError)
  }

  return (
    <>
      <View className='-mb-2 flex-row items-center gap-1.5 pe-2.5 ps-4'>
        <Icon name='eye-off-outline' size={16} color='noteAccent' />
        <Text variant='label' color='noteAccent' className='flex-1 font-normal'>
          <TextSpan className='font-semibold'>{t('privateNote.title')}</TextSpan> · {t('privateNote.audience')}
        </Text>
        <IconButton icon='close' iconSize={20} color='noteAccent' label={t('privateNote.close')} onPress={onClose} />
      </View>
      <LengthNotice length={length} maxLength={MAX_TEXT_LENGTH} />
      <View className='flex-row items-end px-3 py-2'>
        <ComposerField
          ref={inputRef}
          aria-label={t('privateNote.title')}
          placeholder={t('privateNote.placeholder')}
          color='noteText'
          placeholderColor='noteAccent'
          value={text}
          onChangeText={(newText) => outbox.drafts.setTypedText(chatId, 'note', newText)}
          className='bg-note-accent/10'
        />
        <SendButton kind='note' isDisabled={length === 0 || length > MAX_TEXT_LENGTH} onPress={addNote} />
      </View>
    </>
  )
}
