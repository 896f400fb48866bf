import type { TemporaryFile } from './file-storage'
import type { JpegOptions } from './image-converter'

/** Both functions reject if the file at `uri` cannot be decoded. */
export interface VideoDecoder {
  isH264(uri: string): Promise<boolean>
  /** Writes the first frame to a new JPEG file. */
  extractFirstFrame(uri: string, options: JpegOptions): Promise<TemporaryFile>
}
