import type { TemporaryFile } from './file-storage'

export interface JpegOptions {
  /** The longer side is reduced to this length; a smaller image keeps its size. */
  maxSidePixels: number
  /** From 0 (smallest file) to 1 (best quality). */
  quality: number
}

export interface ImageConverter {
  /** Writes a new JPEG file. Rejects if the image at `uri` cannot be decoded. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<TemporaryFile>
  /** Like `encodeJpeg`, but lossless and with transparency. */
  encodePng(uri: string, maxSidePixels: number): Promise<TemporaryFile>
  canDecode(uri: string): Promise<boolean>
}
