import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { VideoThumbnail } from 'expo-video'

import type { TemporaryFile } from '../file-storage'
import type { ImageConverter, JpegOptions } from '../image-converter'

export async function encodeJpeg(
  source: string | VideoThumbnail,
  { maxSidePixels, quality }: JpegOptions
): Promise<TemporaryFile> {
  const context = ImageManipulator.manipulate(source)
  const original = await context.renderAsync()
  const scale = maxSidePixels / Math.max(original.width, original.height)
  if (scale < 1) context.resize({ width: Math.ceil(original.width * scale) })

  const resized = await context.renderAsync()
  try {
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })
    return { uri: result.uri, sizeBytes: new File(result.uri).size, width: result.width, height: result.height }
  } finally {
    // Decoded bitmaps are native memory, which the garbage collector would free too late for a batch of photos.
    for (const sharedObject of [resized, original, context]) sharedObject.release()
  }
}

export const nativeImageConverter: ImageConverter = { encodeJpeg }
