import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useMediaFile } from '../hooks/use-media-file'
import type { MediaSource } from '../schemas/media.schema'
import { MEDIA_ICONS } from '../utils/media-origins'
import { getMediaType } from '../utils/media-type'
import type { MediaVariant } from '../utils/storage-paths'
import { FileImage } from './file-image'

interface MediaImageProps extends Pick<ViewProps, 'className' | 'style'> {
  source: MediaSource
  variant?: MediaVariant
}

/** An image from the site or the device, cropped to the size that `className` or `style` sets. */
export function MediaImage({ source, variant, className, style }: MediaImageProps): ReactElement {
  const file = useMediaFile(source, variant)
  const hasFailed = file.status !== 'loading' && file.status !== 'ready'
  return (
    <View
      className={mergeClassNames('items-center justify-center overflow-hidden bg-media-placeholder', className)}
      style={style}
    >
      {hasFailed ? <Icon name={MEDIA_ICONS[getMediaType(source.mime)]} color='textMuted' /> : <FileImage file={file} />}
    </View>
  )
}
