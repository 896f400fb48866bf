import type { ReactElement } from 'react'
import { View } from 'react-native'

import { HighlightedText } from '@/components/common/highlighted-text'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { stripFormatting } from '@/lib/text/text-formatting'
import type { SearchQuery } from '@/lib/text/text-search'

import type { SavedReply } from '../schemas/saved-reply.schema'
import { NAME_PLACEHOLDER_PATTERN } from '../utils/fill-saved-reply'

interface SavedReplyRowProps {
  reply: SavedReply
  query: SearchQuery
  lineCount?: number
  hasChevron?: boolean
  onPress: (reply: SavedReply) => void
}

export function SavedReplyRow({
  reply,
  query,
  lineCount = 2,
  hasChevron = false,
  onPress
}: SavedReplyRowProps): ReactElement {
  return (
    <Pressable feedback='highlight' onPress={() => onPress(reply)}>
      <View className='flex-row items-center gap-3 px-4 py-3'>
        <View className='flex-1 gap-0.5'>
          <HighlightedText
            text={`/${reply.shortcut}`}
            query={query}
            variant='heading'
            color='actionText'
            numberOfLines={1}
          />
          <HighlightedText
            text={stripFormatting(reply.text)}
            placeholderPattern={NAME_PLACEHOLDER_PATTERN}
            query={query}
            variant='preview'
            color='textMuted'
            numberOfLines={lineCount}
          />
        </View>
        {hasChevron && <Icon name='chevron-forward' size={18} color='controlBorder' />}
      </View>
      <Separator className='ms-4' />
    </Pressable>
  )
}
