import { addHours } from 'date-fns/addHours'
import { startOfHour } from 'date-fns/startOfHour'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DueTimeChooser } from '@/components/common/due-time-chooser'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { useClock } from '@/hooks/use-clock'

import { useChatTriage } from '../hooks/use-chat-triage'
import type { Chat } from '../schemas/chat.schema'

interface FollowUpFormProps {
  chat: Chat
  onClose: () => void
}

/** Starts from the current follow-up, or from the full hour after next if there is none ahead. */
function getInitialTime(followUpAt: string | null): Date {
  const isAhead = followUpAt !== null && Date.parse(followUpAt) > Date.now()
  return isAhead ? new Date(followUpAt) : addHours(startOfHour(Date.now()), 2)
}

function FollowUpForm({ chat, onClose }: FollowUpFormProps): ReactElement {
  const { t } = useTranslation('chats')
  const triageChats = useChatTriage()
  const [time, setTime] = useState(() => getInitialTime(chat.followUpAt))
  const isPast = useClock((nowMs) => time.getTime() <= nowMs)

  function saveFollowUp(followUpAt: string | null): void {
    onClose()
    void triageChats([chat], { type: 'setFollowUp', followUpAt })
  }

  return (
    <View className='gap-3 px-4 pt-1'>
      <DueTimeChooser
        value={time}
        onChange={setTime}
        onSelectPreset={(date) => saveFollowUp(date.toISOString())}
        error={isPast ? t('followUp.pastTime') : undefined}
      />
      <Button
        label={t('followUp.set')}
        isDisabled={isPast}
        onPress={() => saveFollowUp(time.toISOString())}
        className='mt-2'
      />
      {chat.followUpAt && <Button variant='secondary' label={t('followUp.clear')} onPress={() => saveFollowUp(null)} />}
    </View>
  )
}

/** Sets, changes or clears a chat's follow-up, and offers Undo. */
export function FollowUpSheet({ isOpen, chat, onClose }: FollowUpFormProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('chats')
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('followUp.title')}>
      <FollowUpForm chat={chat} onClose={onClose} />
    </Sheet>
  )
}
