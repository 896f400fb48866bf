import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ExportedFile } from '@/adapters/file-exporter'
import { showToast } from '@/components/ui/toast'
import { useAdapters } from '@/context/adapters-context'

import type { TransferOptions } from '../api/transfer.api'
import type { MediaSource } from '../schemas/media.schema'
import type { AccountFiles } from '../store/account-files'
import { getFileName } from '../utils/file-name'
import { isImageOrVideo, normalizeMime } from '../utils/media-type'
import { showPermissionToast } from '../utils/permission-toast'
import { useAccountFiles } from './use-account-files'

async function getExportedFile(
  files: AccountFiles,
  source: MediaSource,
  options?: TransferOptions
): Promise<ExportedFile> {
  const uri = await files.getFileUri(source, options)
  return { uri, mime: normalizeMime(source.mime), fileName: getFileName(source) }
}

export function useShareMedia(): (source: MediaSource) => void {
  const { fileExporter } = useAdapters().media
  const files = useAccountFiles()
  const { mutate, isPending } = useMutation({
    mutationFn: async (source: MediaSource) => fileExporter.shareFile(await getExportedFile(files, source))
  })
  return (source) => {
    // Android rejects a second share sheet while one is open.
    if (!isPending) mutate(source)
  }
}

/** Saves a photo or video to the gallery. For other files it opens the share sheet, which offers the file manager. */
export function useSaveMedia(): (source: MediaSource) => void {
  const { t } = useTranslation('media')
  const { fileExporter } = useAdapters().media
  const files = useAccountFiles()

  async function saveMedia(source: MediaSource): Promise<void> {
    const file = await getExportedFile(files, source)
    if (!isImageOrVideo(source.mime)) await fileExporter.shareFile(file)
    else if (await fileExporter.saveToGallery(file)) showToast({ message: t('export.saved') })
    else showPermissionToast(t('export.galleryDenied'))
  }

  return useMutation({ mutationFn: saveMedia }).mutate
}

interface FileOpening {
  openFile: () => void
  cancelDownload: () => void
  /** The downloaded fraction, or null when no download is in progress. */
  progress: number | null
  error: Error | null
}

/** Opens `source` in the system's viewer, or in the share sheet if no app can display it. */
export function useOpenFile(source: MediaSource): FileOpening {
  const { fileExporter } = useAdapters().media
  const files = useAccountFiles()
  const [progress, setProgress] = useState(0)
  const downloadRef = useRef<AbortController>(null)

  const { mutate, isPending, error } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const file = await getExportedFile(files, source, { signal, onProgress: setProgress })
      if (!(await fileExporter.openFile(file))) await fileExporter.shareFile(file)
    }
  })

  // A long download must not open a viewer over a screen that the user has moved on to.
  useEffect(() => () => downloadRef.current?.abort(), [])

  function openFile(): void {
    if (isPending) return
    downloadRef.current = new AbortController()
    setProgress(0)
    mutate(downloadRef.current.signal)
  }

  return { openFile, cancelDownload: () => downloadRef.current?.abort(), progress: isPending ? progress : null, error }
}
