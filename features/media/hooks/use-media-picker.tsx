import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { TemporaryFile } from '@/adapters/file-storage'
import { showToast } from '@/components/ui/toast'
import { useAdapters } from '@/context/adapters-context'

import { CameraOverlay } from '../components/camera/camera-overlay'
import { LibraryPickerSheet } from '../components/library/library-picker-sheet'
import { PreparingOverlay } from '../components/picker/preparing-overlay'
import { RefusalSheet } from '../components/picker/refusal-sheet'
import type { MediaSource } from '../schemas/media.schema'
import type { Destination } from '../schemas/selection.schema'
import { type PreparedSelection, useSelections } from '../store/selections'
import type { MediaOrigin } from '../utils/media-origins'
import type { MediaType } from '../utils/media-type'
import type { Refusal } from '../utils/prepare-file'

const MAX_GALLERY_SELECTION_COUNT = 30

export interface MediaPickerOptions {
  /** Files of any other type are refused. */
  type?: Exclude<MediaType, 'audio'>
  isMultiple?: boolean
  /** Receives the files in place of `onSelect` if the app is ended before they are ready. */
  destination?: Destination
  /** Receives at least one source, each in a format and size that the messaging platform accepts. */
  onSelect: (sources: MediaSource[]) => void
}

interface MediaPicker {
  openPicker: (origin: MediaOrigin) => void
  /** The camera, the library and the refusals. The caller keeps this element mounted. */
  pickerOverlays: ReactElement
}

export function useMediaPicker({ type, isMultiple = false, destination, onSelect }: MediaPickerOptions): MediaPicker {
  const { t } = useTranslation('media')
  const adapters = useAdapters().media
  const selections = useSelections()
  const [openOverlay, setOpenOverlay] = useState<'camera' | 'library' | null>(null)
  const [refusals, setRefusals] = useState<Refusal[]>([])
  const isMountedRef = useRef(false)

  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])

  function handlePrepared({ files, refusals: newRefusals }: PreparedSelection): void {
    // A preparation continues after the user has left the screen that would show the refusal sheet.
    if (isMountedRef.current) setRefusals(newRefusals)
    else if (newRefusals.length > 0) showToast({ message: t('refusal.title', { count: newRefusals.length }) })
    if (files.length > 0) onSelect(files)
  }

  const preparation = useMutation({
    mutationFn: (pickedFiles: TemporaryFile[]) =>
      selections.prepareSelection(pickedFiles, { destination, requiredType: type, onPrepared: handlePrepared })
  })

  const systemPicker = useMutation({
    mutationFn: (origin: 'image' | 'video' | 'file') =>
      origin === 'file'
        ? adapters.filePicker.pickDocuments(isMultiple)
        : selections.pickFromGallery(origin, isMultiple ? MAX_GALLERY_SELECTION_COUNT : 1, destination),
    onSuccess: (pickedFiles) => preparation.mutate(pickedFiles)
  })

  function openPicker(origin: MediaOrigin): void {
    if (origin === 'camera' || origin === 'library') setOpenOverlay(origin)
    else systemPicker.mutate(origin)
  }

  function closeOverlay(): void {
    setOpenOverlay(null)
  }

  /** The work continues, and `onSelect` still receives its result. */
  function hideProgress(): void {
    systemPicker.reset()
    preparation.reset()
  }

  const pickerOverlays = (
    <>
      {openOverlay === 'camera' && (
        <CameraOverlay
          fixedMode={type === 'file' ? undefined : type}
          onClose={closeOverlay}
          onCapture={(file) => {
            closeOverlay()
            preparation.mutate([file])
          }}
        />
      )}
      {openOverlay === 'library' && (
        <LibraryPickerSheet
          type={type}
          isMultiple={isMultiple}
          onClose={closeOverlay}
          onSelect={(items) => {
            closeOverlay()
            onSelect(items)
          }}
        />
      )}
      {/* iOS converts a video after its picker has closed, while the picker's promise is still pending. */}
      {(systemPicker.isPending || preparation.isPending) && <PreparingOverlay onClose={hideProgress} />}
      <RefusalSheet refusals={refusals} onClose={() => setRefusals([])} />
    </>
  )

  return { openPicker, pickerOverlays }
}
