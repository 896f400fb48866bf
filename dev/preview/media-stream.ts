import type { TemporaryFile } from '@/adapters/file-storage'

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

/** A computer without the device counts as a denied permission. */
export function requestStreamPermission(constraints: MediaStreamConstraints): Promise<boolean> {
  return navigator.mediaDevices.getUserMedia(constraints).then(
    (stream) => {
      stopStream(stream)
      return true
    },
    () => false
  )
}

/** Starts `recorder` and resolves with its output after it stops. */
export function captureRecording(recorder: MediaRecorder): Promise<TemporaryFile> {
  const startTimeMs = performance.now()
  recorder.start()
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      const durationMs = performance.now() - startTimeMs
      resolve({ uri: URL.createObjectURL(data), sizeBytes: data.size, mime: data.type, durationMs })
    }
  })
}
