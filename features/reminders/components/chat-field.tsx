import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/ui/avatar'
import { SelectField } from '@/components/ui/select-field'
import { Sheet } from '@/components/ui/sheet'

import { useCachedChatName } from '../hooks/use-cached-chat-name'
import { ChatChooser } from './chat-chooser'

interface ChatFieldProps {
  /** Empty until a chat is chosen. */
  chatId: string
  /** Shown if the chat is not cached. */
  savedChatName?: string
  error?: string
  onChange: (chatId: string) => void
}

export function ChatField({ chatId, savedChatName, error, onChange }: ChatFieldProps): ReactElement {
  const { t } = useTranslation('reminders')
  const [isOpen, setIsOpen] = useState(false)
  const chatName = useCachedChatName(chatId) ?? savedChatName ?? null

  function selectChat(selectedChatId: string): void {
    setIsOpen(false)
    onChange(selectedChatId)
  }

  return (
    <>
      <SelectField
        label={t('form.chat')}
        value={chatName}
        placeholder={t('form.chooseChat')}
        leading={chatName !== null && <Avatar name={chatName} size={28} />}
        error={error}
        isExpanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('form.chooseChat')} isFullHeight>
        <ChatChooser selectedChatId={chatId} onSelect={selectChat} />
      </Sheet>
    </>
  )
}
