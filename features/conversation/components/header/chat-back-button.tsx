import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CountBadge } from '@/components/ui/count-badge'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { useOtherUnreadChatCount } from '@/features/chats/queries/use-queries'

/** Back, with the number of the account's other unread chats. */
export function ChatBackButton({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation(['conversation', 'common'])
  const navigation = useNavigation()
  const count = useOtherUnreadChatCount(chatId)

  return (
    <Pressable
      aria-label={t('common:actions.back')}
      accessibilityHint={count > 0 ? t('unreadChats', { count }) : undefined}
      onPress={() => navigation.goBack()}
      className='min-h-11 min-w-11 flex-row items-center justify-center px-1'
    >
      <Icon name='chevron-back' size={24} color='onHeader' />
      <CountBadge isInverted count={count} className='-ms-0.5 me-1' />
    </Pressable>
  )
}
