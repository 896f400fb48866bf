import { createVideoPlayer, type VideoPlayer, type VideoTrack } from 'expo-video'

import type { TemporaryFile } from '../file-storage'
import type { JpegOptions } from '../image-converter'
import type { VideoDecoder } from '../video-decoder'
import { encodeJpeg } from './image-converter'

const H264_MIME = 'video/avc'

function waitForTracks(player: VideoPlayer): Promise<VideoTrack[]> {
  return new Promise((resolve, reject) => {
    player.addListener('sourceLoad', ({ availableVideoTracks }) => resolve(availableVideoTracks))
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') reject(new Error(`VideoPlayer could not load its source: ${error?.message}`))
    })
  })
}

async function isH264(uri: string): Promise<boolean> {
  const player = createVideoPlayer(uri)
  try {
    return (await waitForTracks(player)).every(({ mimeType }) => mimeType?.startsWith(H264_MIME))
  } finally {
    player.release()
  }
}

async function extractFirstFrame(uri: string, options: JpegOptions): Promise<TemporaryFile> {
  const player = createVideoPlayer(uri)
  try {
    // On iOS, generateThumbnailsAsync returns no frame until the source has loaded.
    await waitForTracks(player)
    const [frame] = await player.generateThumbnailsAsync([0])
    if (frame === undefined) throw new Error(`generateThumbnailsAsync returned no frame for uri ${uri}`)
    return await encodeJpeg(frame, options)
  } finally {
    player.release()
  }
}

export const nativeVideoDecoder: VideoDecoder = { isH264, extractFirstFrame }
