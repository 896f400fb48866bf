import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video'

import type { TemporaryFile } from '../file-storage'
import type { ImageConverter, JpegOptions } from '../image-converter'

async function encodeJpeg(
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

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve()
      if (status === 'error') reject(new Error(`VideoPlayer could not load its source: ${error?.message}`))
    })
  })
}

async function encodeVideoFrame(uri: string, options: JpegOptions): Promise<TemporaryFile> {
  const player = createVideoPlayer(uri)
  try {
    // On iOS, generateThumbnailsAsync returns no frame until the source has loaded.
    await waitUntilLoaded(player)
    const [frame] = await player.generateThumbnailsAsync([0])
    if (frame === undefined) throw new Error(`generateThumbnailsAsync returned no frame for uri ${uri}`)
    return await encodeJpeg(frame, options)
  } finally {
    player.release()
  }
}

export const nativeImageConverter: ImageConverter = { encodeJpeg, encodeVideoFrame }
