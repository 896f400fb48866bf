import pLimit from 'p-limit'

import type { FileStorage } from '@/adapters/file-storage'
import type { JpegOptions } from '@/adapters/image-converter'
import type { MediaAdapters } from '@/adapters/media'
import type { AccountClient } from '@/lib/network/account-client'

import { isLocalFile, type MediaSource } from '../schemas/media.schema'
import { getParentDirectory, getVariantPath } from '../utils/storage-paths'
import { findDownload } from './downloads'
import { moveIntoAccount } from './temporary-files'

const FRAME_OPTIONS: JpegOptions = { maxSidePixels: 720, quality: 0.7 }

/** Phones have only a few video decoders. */
const enqueueDecoding = pLimit(1)

/** The frame is stored beside the video, so that it is deleted with it. */
async function findVideo(
  client: AccountClient,
  fileStorage: FileStorage,
  video: MediaSource
): Promise<{ uri: string; framePath: string } | null> {
  if (isLocalFile(video)) {
    const uri = await fileStorage.findFileUri(video.uri)
    return uri === null ? null : { uri, framePath: `${getParentDirectory(video.uri)}/frame.jpg` }
  }
  const download = await findDownload(client, fileStorage, video, 'original')
  return download && { uri: download.uri, framePath: getVariantPath(download.directory, video, 'frame') }
}

/** Resolves with an image of the first frame, or null if `video` is not on the device. It starts no download. */
export async function getVideoFrameUri(
  client: AccountClient,
  video: MediaSource,
  { fileStorage, videoDecoder }: MediaAdapters
): Promise<string | null> {
  const storedVideo = await findVideo(client, fileStorage, video)
  if (storedVideo === null) return null

  const { uri: videoUri, framePath } = storedVideo
  const frameUri = await fileStorage.findFileUri(framePath)
  if (frameUri !== null) return frameUri

  const frame = await enqueueDecoding(() => videoDecoder.extractFirstFrame(videoUri, FRAME_OPTIONS))
  await moveIntoAccount(client, fileStorage, { uri: frame.uri, targetPath: framePath })
  return fileStorage.findFileUri(framePath)
}
