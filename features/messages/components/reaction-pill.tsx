import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'

import type { Reaction } from '../schemas/message.schema'

/** Follows a bubble and overlaps its bottom edge. */
export function ReactionPill({ reactions }: { reactions: Reaction[] }): ReactElement {
  const { t } = useTranslation('messages')
  return (
    <View className='-mt-2 ms-2 flex-row gap-1 self-start rounded-full border-2 border-chat-background bg-bubble-incoming px-2 py-0.5'>
      {reactions.map(({ direction, emoji }) => (
        <Text
          key={direction}
          variant='footnote'
          numberOfLines={1}
          role='img'
          aria-label={t(`reactions.${direction}`, { emoji })}
        >
          {emoji}
        </Text>
      ))}
    </View>
  )
}
