import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { MediaThumbnail } from '@/features/media/components/media-thumbnail'
import { VideoBadge } from '@/features/media/components/video-badge'
import { getSourceKey, type MediaSource } from '@/features/media/schemas/media.schema'
import { getFileName } from '@/features/media/utils/file-name'
import { getMediaType } from '@/features/media/utils/media-type'

const TILE_SIZE_DP = 64

interface SelectedAttachmentStripProps {
  attachments: MediaSource[]
  onRemove: (attachment: MediaSource) => void
}

export function SelectedAttachmentStrip({ attachments, onRemove }: SelectedAttachmentStripProps): ReactElement | null {
  const { t } = useTranslation('media')
  if (attachments.length === 0) return null

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='always'
        contentContainerClassName='gap-1 px-4 pt-1'
      >
        {attachments.map((attachment) => (
          <View key={getSourceKey(attachment)} className='pe-2 pt-2'>
            <MediaThumbnail source={attachment} size={TILE_SIZE_DP} className='rounded-xl' />
            {getMediaType(attachment.mime) === 'video' && <VideoBadge source={attachment} />}
            <Pressable
              aria-label={t('removeFile', { fileName: getFileName(attachment) })}
              onPress={() => onRemove(attachment)}
              className='absolute end-0 top-0 h-11 w-11 items-end'
            >
              <View className='h-6 w-6 items-center justify-center rounded-full border-2 border-surface bg-surface-inverse'>
                <Icon name='close' size={14} color='onInverse' />
              </View>
            </Pressable>
          </View>
        ))}
      </ScrollView>
    </View>
  )
}
