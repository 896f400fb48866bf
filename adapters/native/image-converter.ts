import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator'
import type { VideoThumbnail } from 'expo-video'
import { Image } from 'react-native'

import type { TemporaryFile } from '../file-storage'
import type { ImageConverter, JpegOptions } from '../image-converter'

async function encodeImage(
  source: string | VideoThumbnail,
  maxSidePixels: number,
  saveOptions: SaveOptions
): Promise<TemporaryFile> {
  const context = ImageManipulator.manipulate(source)
  const original = await context.renderAsync()
  const scale = maxSidePixels / Math.max(original.width, original.height)
  if (scale < 1) context.resize({ width: Math.ceil(original.width * scale) })

  const resized = await context.renderAsync()
  try {
    const result = await resized.saveAsync(saveOptions)
    return { uri: result.uri, sizeBytes: new File(result.uri).size, width: result.width, height: result.height }
  } finally {
    // Decoded bitmaps are native memory, which the garbage collector would free too late for a batch of photos.
    for (const sharedObject of [resized, original, context]) sharedObject.release()
  }
}

export function encodeJpeg(source: string | VideoThumbnail, options: JpegOptions): Promise<TemporaryFile> {
  return encodeImage(source, options.maxSidePixels, { format: SaveFormat.JPEG, compress: options.quality })
}

export const nativeImageConverter: ImageConverter = {
  encodeJpeg,
  encodePng: (uri, maxSidePixels) => encodeImage(uri, maxSidePixels, { format: SaveFormat.PNG }),
  canDecode: (uri) =>
    Image.getSize(uri).then(
      ({ width }) => width > 0,
      () => false
    )
}
