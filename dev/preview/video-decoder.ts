import type { TemporaryFile } from '@/adapters/file-storage'
import type { JpegOptions } from '@/adapters/image-converter'
import type { VideoDecoder } from '@/adapters/video-decoder'

import { renderJpeg } from './image-converter'

/** A browser does not report a file's codec, so the preview looks for the name of HEVC's configuration box. */
async function isH264(uri: string): Promise<boolean> {
  const content = await (await fetch(uri)).text()
  return !content.includes('hvcC')
}

async function extractFirstFrame(uri: string, options: JpegOptions): Promise<TemporaryFile> {
  const video = document.createElement('video')
  await new Promise((resolve, reject) => {
    video.requestVideoFrameCallback(resolve)
    video.onerror = reject
    video.src = uri
  })
  return renderJpeg(video, options)
}

export const previewVideoDecoder: VideoDecoder = { isH264, extractFirstFrame }
