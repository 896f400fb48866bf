import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { callPhone } from '@/components/common/call-phone'
import { RoundAction } from '@/components/ui/round-action'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { FollowUpSheet } from '@/features/chats/components/follow-up-sheet'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Contact } from '@/features/contacts/schemas/contact.schema'
import { useCapability } from '@/hooks/use-capability'
import { useOpenChat } from '@/hooks/use-open-chat'

import { MessageButton } from './message-button'

/** Message, Call, Search and Follow up, each only where it can work. */
export function ContactActions({ contact, chat }: { contact: Contact; chat: Chat | undefined }): ReactElement {
  const { t } = useTranslation(['contact-directory', 'contacts', 'common'])
  const openChat = useOpenChat()
  const canStartChats = usePermission('startChats')
  const hasChatSearch = useCapability('chat_search')
  const [isFollowUpOpen, setIsFollowUpOpen] = useState(false)
  const { phone } = contact

  return (
    <View className='flex-row justify-center self-stretch'>
      {canStartChats && !contact.isBlocked && <MessageButton contact={contact} />}
      {phone ? <RoundAction icon='call-outline' label={t('contacts:call')} onPress={() => callPhone(phone)} /> : null}
      {chat && hasChatSearch && (
        <RoundAction
          icon='search-outline'
          label={t('common:tabs.search')}
          onPress={() => openChat({ chatId: chat.id, isSearching: true })}
        />
      )}
      {chat && (
        <RoundAction icon='alarm-outline' label={t('detail.followUp')} onPress={() => setIsFollowUpOpen(true)} />
      )}
      {chat && isFollowUpOpen && <FollowUpSheet isOpen chat={chat} onClose={() => setIsFollowUpOpen(false)} />}
    </View>
  )
}
