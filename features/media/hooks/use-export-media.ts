import { useMutation } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'
import { useTranslation } from 'react-i18next'

import type { ExportedFile } from '@/adapters/file-exporter'
import { showToast } from '@/components/ui/toast'
import { useAdapters } from '@/context/adapters-context'

import type { MediaSource } from '../schemas/media.schema'
import type { AccountFiles } from '../store/account-files'
import { getFileName } from '../utils/file-name'
import { isImageOrVideo, normalizeMime } from '../utils/media-type'
import { showPermissionToast } from '../utils/permission-toast'
import { useAccountFiles } from './use-account-files'
import { useFileDownload } from './use-file-download'

function createExportedFile(source: MediaSource, uri: string): ExportedFile {
  return { uri, mime: normalizeMime(source.mime), fileName: getFileName(source) }
}

async function getExportedFile(files: AccountFiles, source: MediaSource): Promise<ExportedFile> {
  return createExportedFile(source, await files.getFileUri(source))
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
  const { downloadFile, cancelDownload, progress } = useFileDownload(source)
  // A mutation that outlives its component is checked every `gcTime`, so the default of 0 would spin a timer.
  const download = useMutation({ mutationFn: downloadFile, gcTime: millisecondsInMinute })
  const viewer = useMutation({
    async mutationFn(uri: string) {
      const file = createExportedFile(source, uri)
      if (!(await fileExporter.openFile(file))) await fileExporter.shareFile(file)
    }
  })

  function openFile(): void {
    if (download.isPending || viewer.isPending) return
    // This callback is skipped after an unmount, so no viewer opens over a screen that the user has moved on to.
    download.mutate(undefined, { onSuccess: (uri) => viewer.mutate(uri) })
  }

  return { openFile, cancelDownload, progress, error: download.error }
}
