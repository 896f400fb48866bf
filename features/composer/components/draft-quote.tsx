import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { MessageQuote } from '@/features/messages/components/message-quote'
import type { QuotedMessage } from '@/features/messages/schemas/message.schema'
import { useDrafts } from '@/features/outbox/hooks/use-draft'

/** The message that the reply draft quotes. */
export function DraftQuote({ chat, message }: { chat: Chat; message: QuotedMessage }): ReactElement {
  const { t } = useTranslation('composer')
  const drafts = useDrafts()
  return (
    <View className='flex-row items-center gap-1.5 pe-2.5 ps-3 pt-2'>
      <MessageQuote message={message} contactName={getContactName(chat.contact)} className='flex-1 bg-quote-incoming' />
      <IconButton
        icon='close'
        iconSize={20}
        label={t('removeQuote')}
        onPress={() => drafts.updateDraft(chat.id, 'reply', { replyTo: null })}
      />
    </View>
  )
}
