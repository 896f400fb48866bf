import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RoundAction } from '@/components/ui/round-action'
import { Sheet } from '@/components/ui/sheet'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { TriageAction } from '@/features/chats/utils/triage'

import { useTriage } from '../hooks/use-triage'
import { useInbox } from '../store/inbox-store'
import { getReadAction, getStatusAction } from '../utils/row-actions'
import { ChatSummary } from './chat-summary'

/** The long-press menu, with the row lifted above it. */
export function ChatMenu({ chat, onClose }: { chat: Chat; onClose: () => void }): ReactElement {
  const { t } = useTranslation('inbox')
  const canAssign = usePermission('assignChats')
  const triageChats = useTriage()
  const toggleSelection = useInbox((state) => state.toggleSelection)
  const setChatSheet = useInbox((state) => state.setChatSheet)
  const readAction = getReadAction(chat)
  const statusAction = getStatusAction(chat)

  function applyAction(action: TriageAction): void {
    onClose()
    triageChats([chat], action)
  }

  function startSelection(): void {
    onClose()
    toggleSelection(chat.id)
  }

  const liftedRow = (
    <View aria-hidden className='mx-3 mb-3 rounded-2xl bg-surface-elevated'>
      <ChatSummary chat={chat} />
    </View>
  )

  return (
    <Sheet isOpen onClose={onClose} accessory={liftedRow}>
      <View className='flex-row flex-wrap px-2 py-2'>
        <RoundAction
          className='w-1/3'
          icon={readAction.icon}
          label={t(`actions.${readAction.type}`)}
          onPress={() => applyAction(readAction)}
        />
        <RoundAction
          className='w-1/3'
          icon='alarm-outline'
          label={t('actions.followUp')}
          onPress={() => setChatSheet({ type: 'followUp', chatId: chat.id })}
        />
        {canAssign && (
          <RoundAction
            className='w-1/3'
            icon='person-add-outline'
            label={t('actions.assign')}
            onPress={() => setChatSheet({ type: 'assign', chatId: chat.id })}
          />
        )}
        <RoundAction
          className='w-1/3'
          icon={statusAction.icon}
          label={t(`actions.${statusAction.type}`)}
          onPress={() => applyAction(statusAction)}
        />
        <RoundAction
          className='w-1/3'
          icon='pricetag-outline'
          label={t('actions.setTopic')}
          onPress={() => setChatSheet({ type: 'topic', chatId: chat.id })}
        />
        <RoundAction className='w-1/3' icon='checkbox-outline' label={t('actions.select')} onPress={startSelection} />
      </View>
    </Sheet>
  )
}
