import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { MediaSource } from '../schemas/media.schema'
import { getFileName } from '../utils/file-name'
import { MEDIA_ICONS } from '../utils/media-origins'
import { getMediaType } from '../utils/media-type'
import { getPreviewVariant } from '../utils/preview'
import { MediaImage } from './media-image'

const MIN_SIZE_WITH_NAME_DP = 64
const MIN_LARGE_SIZE_DP = 96

interface MediaThumbnailProps {
  source: MediaSource
  size: number
  className?: string
}

/** A square with the image of `source`, or else the icon of its type and, if it fits, its name. */
export function MediaThumbnail({ source, size, className }: MediaThumbnailProps): ReactElement {
  const variant = getPreviewVariant(source)
  const style = { width: size, height: size }
  if (variant !== null) return <MediaImage source={source} variant={variant} className={className} style={style} />

  const isLarge = size >= MIN_LARGE_SIZE_DP
  return (
    <View
      className={mergeClassNames('items-center justify-center gap-1 overflow-hidden bg-action-container', className)}
      style={style}
    >
      <Icon name={MEDIA_ICONS[getMediaType(source.mime)]} size={isLarge ? 30 : 22} color='actionText' />
      {size >= MIN_SIZE_WITH_NAME_DP && (
        <Text
          variant={isLarge ? 'caption' : 'tab'}
          numberOfLines={isLarge ? 2 : 1}
          className='max-w-full px-1.5 text-center'
        >
          {getFileName(source)}
        </Text>
      )}
    </View>
  )
}
