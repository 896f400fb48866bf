import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import { useShareMedia } from '../../hooks/use-export-media'
import type { LibraryItem } from '../../schemas/media.schema'
import { playbackStore } from '../../store/playback-store'
import { getFileName } from '../../utils/file-name'
import { getMediaType } from '../../utils/media-type'
import { MediaContent } from '../media-content'

interface FileSheetProps {
  item: LibraryItem
  /** Null for a file that belongs to no chat. */
  onShowInChat: (() => void) | null
  onClose: () => void
}

/** Plays an audio item or opens a document. Photos and videos use the viewer instead. */
export function FileSheet({ item, onShowInChat, onClose }: FileSheetProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const { formatFullDate } = useFormatter()
  const shareMedia = useShareMedia()
  const type = getMediaType(item.mime)
  useEffect(() => () => playbackStore.stopPlayback(), [])

  return (
    <Sheet isOpen title={type === 'file' ? t('types.file') : getFileName(item)} onClose={onClose}>
      <View className='gap-3 px-4 pb-2'>
        <Text variant='footnote' color='textMuted'>
          {t('library.addedOn', { date: formatFullDate(item.createdAt) })}
        </Text>
        <MediaContent type={type} media={item} direction='in' />
      </View>
      {onShowInChat && (
        <ListRow
          icon='chatbubble-outline'
          title={t('library.showInChat')}
          subtitle={item.contactName ?? undefined}
          onPress={onShowInChat}
        />
      )}
      <ListRow icon='share-outline' title={t('common:actions.share')} onPress={() => shareMedia(item)} />
    </Sheet>
  )
}
