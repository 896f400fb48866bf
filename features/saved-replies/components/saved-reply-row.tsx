import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HighlightedText } from '@/components/common/highlighted-text'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { Tag } from '@/components/ui/tag'
import { getFileName } from '@/features/media/utils/file-name'
import { MEDIA_ICONS } from '@/features/media/utils/media-origins'
import { getMediaType } from '@/features/media/utils/media-type'
import { stripFormatting } from '@/lib/text/text-formatting'
import type { SearchQuery } from '@/lib/text/text-search'

import { hasDeletedFile, type SavedReply } from '../schemas/saved-reply.schema'
import { NAME_PLACEHOLDER_PATTERN } from '../utils/fill-saved-reply'

function FileTags({ reply }: { reply: SavedReply }): ReactElement {
  const { t } = useTranslation('saved-replies')
  return (
    <View className='flex-row flex-wrap gap-1.5 pt-1'>
      {reply.media.map((file) => (
        <Tag
          key={file.id}
          icon={MEDIA_ICONS[getMediaType(file.mime)]}
          label={getFileName(file)}
          className='max-w-full'
        />
      ))}
      {hasDeletedFile(reply) && <Tag icon='alert-circle-outline' tone='danger' label={t('files.deleted')} />}
    </View>
  )
}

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
          {reply.mediaIds.length > 0 && <FileTags reply={reply} />}
        </View>
        {hasChevron && <Icon name='chevron-forward' size={18} color='controlBorder' />}
      </View>
      <Separator className='ms-4' />
    </Pressable>
  )
}
