import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { reportError } from '@/lib/error-reporter'
import { mergeClassNames } from '@/lib/ui/class-names'
import { playHaptic } from '@/lib/ui/haptics'

const REACTION_EMOJIS = ['❤️', '👍', '😂', '😮', '😢', '🙏']

interface ReactionPickerProps {
  message: Message
  onClose: () => void
}

/** Sends the team's reaction to `message`. Selecting the current reaction removes it. */
export function ReactionPicker({ message, onClose }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation('conversation')
  const outbox = useOutbox()
  const currentEmoji = message.reactions.find(({ direction }) => direction === 'out')?.emoji

  function toggleReaction(emoji: string): void {
    const reactionEmoji = emoji === currentEmoji ? '' : emoji
    playHaptic('selection')
    onClose()
    outbox
      .enqueueMessages(message.chatId, [{ content: { type: 'reaction', replyToId: message.id, reactionEmoji } }])
      .catch(reportError)
  }

  return (
    <View className='flex-row gap-0.5 self-start rounded-full bg-surface-elevated p-1.5'>
      {REACTION_EMOJIS.map((emoji) => (
        <Pressable
          key={emoji}
          aria-label={t(emoji === currentEmoji ? 'actions.removeReaction' : 'actions.react', { emoji })}
          onPress={() => toggleReaction(emoji)}
          className={mergeClassNames(
            'h-11 w-11 items-center justify-center rounded-full',
            emoji === currentEmoji ? 'bg-action-container' : 'bg-surface-elevated'
          )}
        >
          <Text variant='display' allowFontScaling={false} className='font-normal'>
            {emoji}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
