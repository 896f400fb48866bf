import { useFocusEffect } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CountBadge } from '@/components/ui/count-badge'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { useAdjacentChatId } from '@/context/pane-context'
import { useOpenChat } from '@/hooks/use-open-chat'

import { useQueuePrefetch } from '../hooks/use-queue-prefetch'
import { useQueuedChats } from '../hooks/use-queued-chats'
import { useQueue } from '../store/queue'

const HEIGHT_DP = 52
const MARGIN_DP = 16

/** The space that a list needs at its end to scroll clear of the button. */
export const ANSWER_NEXT_INSET_DP = HEIGHT_DP + 2 * MARGIN_DP

/** Floats above the end of its parent while a customer waits for the user. */
export function AnswerNextButton(): ReactElement | null {
  const { t } = useTranslation('queue')
  const openChat = useOpenChat()
  const adjacentChatId = useAdjacentChatId()
  const queuedChats = useQueuedChats().filter(({ id }) => id !== adjacentChatId)
  const [nextChat] = queuedChats
  useQueuePrefetch(queuedChats)
  useFocusEffect(useQueue().clearSkippedChats)

  if (!nextChat) return null
  return (
    <View className='absolute end-4 max-w-[90%] rounded-full bg-surface shadow-lg' style={{ bottom: MARGIN_DP }}>
      <Pressable
        aria-label={t('actionLabel', { action: t('answerNext'), count: queuedChats.length })}
        onPress={() => openChat({ chatId: nextChat.id })}
        className='flex-row items-center gap-2 rounded-full bg-action-fill pe-3 ps-4'
        style={{ minHeight: HEIGHT_DP }}
      >
        <Icon name='arrow-undo' size={20} color='onFill' />
        <Text color='onFill' numberOfLines={1} className='shrink font-semibold'>
          {t('answerNext')}
        </Text>
        <CountBadge isInverted count={queuedChats.length} textVariant='footnote' className='min-h-7 min-w-7' />
      </Pressable>
    </View>
  )
}
