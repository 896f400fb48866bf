import { Image, type ImageProps } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { MediaFile } from '../hooks/use-media-file'

interface FileImageProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  file: MediaFile
  /** Decodes every pixel instead of only as many as the view displays. */
  isZoomable?: boolean
}

/** Fills its parent once `file` is ready. */
export function FileImage({
  file,
  contentFit = 'cover',
  isZoomable = false,
  onLoad
}: FileImageProps): ReactElement | null {
  if (file.uri === null) return null
  return (
    <Image
      source={{ uri: file.uri }}
      recyclingKey={file.uri}
      // The disk cache of expo-image is shared by all accounts, and the file is already on disk.
      cachePolicy='memory'
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      style={StyleSheet.absoluteFill}
      accessibilityLabel=''
      onLoad={onLoad}
      onError={file.markBroken}
    />
  )
}
