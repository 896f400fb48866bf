import pLimit from 'p-limit'

import type { JpegOptions } from '@/adapters/image-converter'
import type { MediaAdapters } from '@/adapters/media'
import type { AccountClient } from '@/lib/network/account-client'

import { isLocalFile, type MediaSource } from '../schemas/media.schema'
import { getDownloadPath, getParentDirectory } from '../utils/storage-paths'
import { moveIntoAccount } from './temporary-files'

const FRAME_OPTIONS: JpegOptions = { maxSidePixels: 720, quality: 0.7 }

/** Phones have only a few video decoders. */
const enqueueDecoding = pLimit(1)

function getPaths(accountId: string, video: MediaSource): { videoPath: string; framePath: string } {
  if (isLocalFile(video)) return { videoPath: video.uri, framePath: `${getParentDirectory(video.uri)}/frame.jpg` }
  return {
    videoPath: getDownloadPath(accountId, video, 'original'),
    framePath: getDownloadPath(accountId, video, 'frame')
  }
}

/** Resolves with an image of the first frame, or null if `video` is not on the device. It starts no download. */
export async function getVideoFrameUri(
  client: AccountClient,
  video: MediaSource,
  { fileStorage, videoDecoder }: MediaAdapters
): Promise<string | null> {
  const { videoPath, framePath } = getPaths(client.accountId, video)
  const frameUri = await fileStorage.findFileUri(framePath)
  if (frameUri !== null) return frameUri

  const videoUri = await fileStorage.findFileUri(videoPath)
  if (videoUri === null) return null

  const frame = await enqueueDecoding(() => videoDecoder.extractFirstFrame(videoUri, FRAME_OPTIONS))
  await moveIntoAccount(client, fileStorage, { uri: frame.uri, targetPath: framePath })
  return fileStorage.findFileUri(framePath)
}
