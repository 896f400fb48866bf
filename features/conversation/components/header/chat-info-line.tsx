import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { FollowUpSheet } from '@/features/chats/components/follow-up-sheet'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import { useContactNote } from '@/features/contacts/hooks/use-contact-note'
import { useClock } from '@/hooks/use-clock'
import { useFormatter } from '@/hooks/use-formatter'

import { InfoLine } from './info-line'

const UPCOMING_APPEARANCE = { icon: 'alarm-outline', color: 'textMuted', background: 'surface' } as const
const OVERDUE_APPEARANCE = { icon: 'alarm', color: 'dangerText', background: 'dangerContainer' } as const

function FollowUpLine({ followUpAt, onPress }: { followUpAt: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation('conversation')
  const { formatDateTime } = useFormatter()
  const time = useClock((nowMs) => formatDateTime(followUpAt, nowMs))
  const isOverdue = useClock((nowMs) => Date.parse(followUpAt) <= nowMs)

  return (
    <InfoLine
      {...(isOverdue ? OVERDUE_APPEARANCE : UPCOMING_APPEARANCE)}
      text={t(isOverdue ? 'followUp.overdue' : 'followUp.upcoming', { time })}
      trailing={
        <Text variant='label' color={isOverdue ? 'dangerText' : 'actionText'} className='font-semibold'>
          {t('followUp.change')}
        </Text>
      }
      onPress={onPress}
    />
  )
}

function NoteLine({ chat }: { chat: Chat }): ReactElement | null {
  const { t } = useTranslation('contacts')
  const navigation = useNavigation()
  const firstLine = useContactNote(chat.contact)?.split('\n')[0]
  if (!firstLine) return null

  return (
    <InfoLine
      icon='bookmark'
      color='noteAccent'
      background='noteContainer'
      text={firstLine}
      trailing={<Icon name='chevron-forward' size={16} color='noteAccent' />}
      accessibilityHint={t('note.title')}
      onPress={() => navigation.navigate('ContactDetail', { contactId: chat.contactId })}
    />
  )
}

/** The chat's follow-up, or else the first line of the customer note. It hides while the keyboard is open. */
export function ChatInfoLine({ chat }: { chat: Chat }): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const line = chat.followUpAt ? (
    <FollowUpLine followUpAt={chat.followUpAt} onPress={() => setIsSheetOpen(true)} />
  ) : (
    <NoteLine chat={chat} />
  )

  return (
    <>
      {!isKeyboardVisible && line}
      {isSheetOpen && <FollowUpSheet isOpen chat={chat} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
