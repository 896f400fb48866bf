import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DueTimeForm } from '@/components/common/due-time-form'
import { Sheet } from '@/components/ui/sheet'

import { useChatTriage } from '../hooks/use-chat-triage'
import type { Chat } from '../schemas/chat.schema'

interface FollowUpSheetProps {
  isOpen: boolean
  chat: Chat
  onClose: () => void
}

/** Sets, changes or clears a chat's follow-up, and offers Undo. */
export function FollowUpSheet({ isOpen, chat, onClose }: FollowUpSheetProps): ReactElement {
  const { t } = useTranslation('chats')
  const triageChats = useChatTriage()

  function saveFollowUp(followUpAt: string | null): void {
    onClose()
    void triageChats([chat], { type: 'setFollowUp', followUpAt })
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('followUp.title')}>
      <DueTimeForm
        savedTimestamp={chat.followUpAt}
        saveLabel={t('followUp.set')}
        clearLabel={t('followUp.clear')}
        pastTimeError={t('followUp.pastTime')}
        onSubmit={saveFollowUp}
      />
    </Sheet>
  )
}
