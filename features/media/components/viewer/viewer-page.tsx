import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { fitContainer } from 'react-native-zoom-toolkit'

import { useMediaFile } from '../../hooks/use-media-file'
import type { MediaSource } from '../../schemas/media.schema'
import { getMediaType } from '../../utils/media-type'
import { getAspectRatio, getPreviewVariant } from '../../utils/preview'
import type { MediaVariant } from '../../utils/storage-paths'
import { FileImage } from '../file-image'

/** Has exactly the image's size, from which the gallery derives the limits of a pan. */
function FittedImage({ source, variant }: { source: MediaSource; variant: MediaVariant }): ReactElement {
  const { t } = useTranslation('media')
  const file = useMediaFile(source, variant)
  const windowSize = useWindowDimensions()
  const [aspectRatio, setAspectRatio] = useState(getAspectRatio(source))

  return (
    <View
      accessible
      role='img'
      aria-label={t(`types.${getMediaType(source.mime)}`)}
      style={fitContainer(aspectRatio, windowSize)}
    >
      <FileImage file={file} isZoomable onLoad={({ source: image }) => setAspectRatio(image.width / image.height)} />
    </View>
  )
}

/** A photo, or the still image of a video. */
export function ViewerPage({ source }: { source: MediaSource }): ReactElement | null {
  const variant = getMediaType(source.mime) === 'image' ? 'original' : getPreviewVariant(source)
  return variant && <FittedImage source={source} variant={variant} />
}
