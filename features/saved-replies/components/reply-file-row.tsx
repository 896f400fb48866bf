import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { MediaThumbnail } from '@/features/media/components/media-thumbnail'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import { getFileName } from '@/features/media/utils/file-name'
import { useFormatter } from '@/hooks/use-formatter'

const THUMBNAIL_SIZE_DP = 44

export function ReplyFileRow({ file, onRemove }: { file: MediaSource; onRemove?: () => void }): ReactElement {
  const { t } = useTranslation('media')
  const { formatByteSize } = useFormatter()
  const fileName = getFileName(file)

  return (
    <View className='flex-row items-center gap-3 rounded-xl border border-separator p-1.5'>
      <MediaThumbnail source={file} size={THUMBNAIL_SIZE_DP} className='rounded-lg' />
      <View className='flex-1 items-start'>
        <Text numberOfLines={1} ellipsizeMode='middle' className='max-w-full'>
          {fileName}
        </Text>
        <Text variant='footnote' color='textMuted'>
          {formatByteSize(file.sizeBytes)}
        </Text>
      </View>
      {onRemove && <IconButton icon='close' iconSize={20} label={t('removeFile', { fileName })} onPress={onRemove} />}
    </View>
  )
}
