import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Message } from '@/features/messages/schemas/message.schema'
import { getPrecedingTeamText } from '@/features/messages/utils/transcript'
import { useIsCompactHeight } from '@/hooks/use-is-compact-height'

import { useMessageEntities } from '../hooks/use-message-entities'
import { useChatAi } from './chat-ai-context'
import { EntityChips } from './entity-chips'
import { ImageDescription } from './image-description'

/** Hidden at a compact height, where the chips would push their message out of view. */
function ChipContainer({ children }: { children: ReactNode }): ReactElement {
  const isCompactHeight = useIsCompactHeight()
  return (
    <View className='my-1 flex-row flex-wrap gap-x-1.5 gap-y-3' style={{ display: isCompactHeight ? 'none' : 'flex' }}>
      {children}
    </View>
  )
}

interface ChipListProps {
  chat: Chat
  message: Message
  previousText: string | null
}

function ChipList({ chat, message, previousText }: ChipListProps): ReactElement | null {
  const entities = useMessageEntities(chat, message, previousText)
  const image = message.type === 'image' ? message.media : null
  if (entities.length === 0 && !image) return null

  return (
    <ChipContainer>
      {image && <ImageDescription chatId={chat.id} media={image} />}
      {entities.length > 0 && <EntityChips entities={entities} message={message} contact={chat.contact} />}
    </ChipContainer>
  )
}

/** Describe and the entity chips, under a customer's message. */
export function MessageAiChips({ message }: { message: Message }): ReactElement | null {
  const chatAi = useChatAi()
  if (!chatAi || message.direction !== 'in') return null
  const previousText = getPrecedingTeamText(chatAi.messages, message.id)
  // The key resets the chips' state when the list recycles the row for another message.
  return <ChipList key={message.id} chat={chatAi.chat} message={message} previousText={previousText} />
}

/** A numbered Describe chip for each of `photos`, under a customer's album. */
export function AlbumAiChips({ photos }: { photos: Message[] }): ReactElement | null {
  const chatAi = useChatAi()
  if (!chatAi || photos[0]?.direction !== 'in') return null
  return (
    <ChipContainer>
      {photos.map(
        ({ id, chatId, media }, index) =>
          media && <ImageDescription key={id} chatId={chatId} media={media} position={index + 1} />
      )}
    </ChipContainer>
  )
}
