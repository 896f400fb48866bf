import type { TemporaryFile } from '@/adapters/file-storage'
import type { ImageConverter, JpegOptions } from '@/adapters/image-converter'

async function renderImage(source: ImageBitmapSource, type: string, options: JpegOptions): Promise<TemporaryFile> {
  const bitmap = await createImageBitmap(source)
  const scale = Math.min(1, options.maxSidePixels / Math.max(bitmap.width, bitmap.height))
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale))
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  const blob = await canvas.convertToBlob({ type, quality: options.quality })
  return {
    uri: URL.createObjectURL(blob),
    sizeBytes: blob.size,
    mime: blob.type,
    width: canvas.width,
    height: canvas.height
  }
}

export function renderJpeg(source: ImageBitmapSource, options: JpegOptions): Promise<TemporaryFile> {
  return renderImage(source, 'image/jpeg', options)
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

/** Chromium has no HEIC decoder, so the preview refuses those files. */
export const previewImageConverter: ImageConverter = {
  encodeJpeg: async (uri, options) => renderJpeg(await readBlob(uri), options),
  encodePng: async (uri, maxSidePixels) => renderImage(await readBlob(uri), 'image/png', { maxSidePixels, quality: 1 }),
  canDecode: async (uri) =>
    createImageBitmap(await readBlob(uri)).then(
      () => true,
      () => false
    )
}
