import type { TemporaryFile } from '@/adapters/file-storage'
import type { ImageConverter, JpegOptions } from '@/adapters/image-converter'

export async function renderJpeg(source: ImageBitmapSource, options: JpegOptions): Promise<TemporaryFile> {
  const bitmap = await createImageBitmap(source)
  const scale = Math.min(1, options.maxSidePixels / Math.max(bitmap.width, bitmap.height))
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale))
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality })
  return {
    uri: URL.createObjectURL(blob),
    sizeBytes: blob.size,
    mime: blob.type,
    width: canvas.width,
    height: canvas.height
  }
}

/** Chromium has no HEIC decoder, so the preview refuses those files. */
export const previewImageConverter: ImageConverter = {
  encodeJpeg: async (uri, options) => renderJpeg(await (await fetch(uri)).blob(), options)
}
