import { useMutation } from '@tanstack/react-query'
import type { RefObject } from 'react'
import { useTranslation } from 'react-i18next'

import type { CameraHandle, ViewfinderProps } from '@/adapters/camera'
import type { TemporaryFile } from '@/adapters/file-storage'
import { showToast } from '@/components/ui/toast'
import { useAdapters } from '@/context/adapters-context'
import { playHaptic } from '@/lib/ui/haptics'

export type CameraMode = ViewfinderProps['mode']

/** The remainder covers the file's index, which the recorder writes after it reaches its size limit. */
const USABLE_SIZE_FRACTION = 15 / 16

interface CaptureOptions {
  mode: CameraMode
  maxVideoBytes: number
}

interface Shutter {
  /** Takes a photo, or starts or stops a video. */
  pressShutter: () => void
  isCapturing: boolean
  /** When the video in progress started, in epoch milliseconds. */
  videoStartTimeMs: number | null
}

async function captureFile(camera: CameraHandle, { mode, maxVideoBytes }: CaptureOptions): Promise<TemporaryFile> {
  if (mode === 'image') return camera.takePhoto()
  const startTimeMs = Date.now()
  const video = await camera.recordVideo(Math.floor(maxVideoBytes * USABLE_SIZE_FRACTION))
  return { ...video, durationMs: Date.now() - startTimeMs }
}

export function useShutter(
  cameraRef: RefObject<CameraHandle | null>,
  options: CaptureOptions,
  onCapture: (file: TemporaryFile) => void
): Shutter {
  const { t } = useTranslation('media')
  const { fileStorage } = useAdapters().media
  const capture = useMutation({
    mutationFn: (camera: CameraHandle) => captureFile(camera, options),
    // Closing the camera ends a video in progress, which is then discarded.
    onSuccess: (file) => (cameraRef.current === null ? fileStorage.deleteTemporaryFile(file.uri) : onCapture(file)),
    meta: { hasInlineError: true }
  })
  const isRecording = capture.isPending && options.mode === 'video'

  function pressShutter(): void {
    const camera = cameraRef.current
    if (camera === null) return
    playHaptic('impact')
    if (isRecording) return camera.stopVideo()
    if (capture.isPending) return
    capture.mutate(camera, { onError: () => showToast({ message: t('camera.captureFailed') }) })
  }

  return { pressShutter, isCapturing: capture.isPending, videoStartTimeMs: isRecording ? capture.submittedAt : null }
}
