import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import type { ColorToken } from '@/constants/colors'
import type { Workload } from '@/features/chats/schemas/workload.schema'
import { getContactName } from '@/features/contacts/utils/contact-name'
import { useFormatter } from '@/hooks/use-formatter'
import { useOpenChat } from '@/hooks/use-open-chat'

import { useReplyTimeText, useWaitText } from '../hooks/use-workload-text'

const MIN_TILE_WIDTH_DP = 88
const MISSING_VALUE = '–'

interface TileProps {
  title: string
  value: string | null
  caption: string
  captionColor?: ColorToken
  onPress?: () => void
}

function Tile({ title, value, caption, captionColor = 'textMuted', onPress }: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions()
  const containerProps = {
    className: 'grow rounded-2xl bg-surface-elevated p-3',
    style: { flexBasis: MIN_TILE_WIDTH_DP * fontScale }
  }
  const content = (
    <>
      <Text variant='caption' color='textMuted'>
        {title}
      </Text>
      <Text variant='display' hasTabularDigits>
        {value ?? MISSING_VALUE}
      </Text>
      <Text variant='caption' color={captionColor} numberOfLines={2}>
        {caption}
      </Text>
    </>
  )

  return onPress ? (
    <Pressable {...containerProps} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View accessible {...containerProps}>
      {content}
    </View>
  )
}

export function WorkloadTiles({ workload }: { workload: Workload }): ReactElement {
  const { t } = useTranslation(['team', 'common'])
  const { formatNumber } = useFormatter()
  const openChat = useOpenChat()
  const { items, expiringCount, longestWaitingChat, responseSeconds } = workload
  const waitingCount = items.reduce((sum, item) => sum + item.waitingCount, 0)
  const [oldestWaitingAt = null] = items.flatMap((item) => item.oldestWaitingAt ?? []).sort()
  const waitText = useWaitText(oldestWaitingAt)
  const replyTimeText = useReplyTimeText(responseSeconds)

  return (
    <View className='flex-row flex-wrap gap-2 p-3'>
      <Tile
        title={t('waiting')}
        value={formatNumber(waitingCount)}
        caption={expiringCount > 0 ? t('tiles.expiring', { count: expiringCount }) : t('rightNow')}
        captionColor={expiringCount > 0 ? 'windowWarningText' : undefined}
      />
      <Tile
        title={t('tiles.longestWait')}
        value={waitText}
        caption={longestWaitingChat ? getContactName(longestWaitingChat.contact) : t('rightNow')}
        onPress={longestWaitingChat ? () => openChat({ chatId: longestWaitingChat.id }) : undefined}
      />
      <Tile title={t('tiles.replyTime')} value={replyTimeText} caption={t('common:day.today')} />
    </View>
  )
}
