import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'

import type { Camera, ViewfinderProps } from '@/adapters/camera'
import type { TemporaryFile } from '@/adapters/file-storage'

import { renderJpeg } from './image-converter'
import { captureRecording, requestStreamPermission, stopStream } from './media-stream'

/** Shows the computer's webcam, which has no flash and no size limit. */
function PreviewViewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)
  const recorderRef = useRef<MediaRecorder>(null)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    const video = videoRef.current
    navigator.mediaDevices.getUserMedia({ video: true }).then(
      (stream) => {
        if (video?.isConnected) video.srcObject = stream
        else stopStream(stream)
      },
      () => reportError()
    )
    return () => {
      if (video?.srcObject instanceof MediaStream) stopStream(video.srcObject)
    }
  }, [])

  async function takePhoto(): Promise<TemporaryFile> {
    if (videoRef.current === null) throw new Error('takePhoto was called while the video element is unmounted')
    return renderJpeg(videoRef.current, { maxSidePixels: Infinity, quality: 0.8 })
  }

  async function recordVideo(): Promise<TemporaryFile> {
    const stream = videoRef.current?.srcObject
    if (!(stream instanceof MediaStream)) throw new Error('recordVideo was called before the webcam started')
    recorderRef.current = new MediaRecorder(stream, { mimeType: 'video/mp4' })
    return captureRecording(recorderRef.current)
  }

  useImperativeHandle(ref, () => ({ takePhoto, recordVideo, stopVideo: () => recorderRef.current?.stop() }))

  return (
    <video
      ref={videoRef}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      autoPlay
      muted
      onPlaying={onReady}
    />
  )
}

export const previewCamera: Camera = {
  requestPermission: () => requestStreamPermission({ video: true }),
  Viewfinder: PreviewViewfinder
}
