import { CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { useKeepAwake } from 'expo-keep-awake'
import { type ReactElement, useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'

import type { Camera, ViewfinderProps } from '../camera'
import type { TemporaryFile } from '../file-storage'
import { requestCameraPermission } from './permissions'

const PHOTO_QUALITY = 0.8
/** At this rate a 16 MB file holds about one minute. */
const VIDEO_BITS_PER_SECOND = 2_000_000

async function takePhoto(cameraView: CameraView | null): Promise<TemporaryFile> {
  if (cameraView === null) throw new Error('takePhoto was called while CameraView is unmounted')
  const { uri, width, height } = await cameraView.takePictureAsync({ quality: PHOTO_QUALITY })
  return { uri, width, height, mime: 'image/jpeg', sizeBytes: new File(uri).size }
}

async function recordVideo(cameraView: CameraView | null, maxSizeBytes: number): Promise<TemporaryFile> {
  // iOS defaults to HEVC, which the messaging platform refuses.
  const video = await cameraView?.recordAsync({ codec: 'avc1', maxFileSize: maxSizeBytes })
  if (video === undefined) throw new Error('CameraView.recordAsync returned no video')
  const file = new File(video.uri)
  return { uri: video.uri, mime: file.type, sizeBytes: file.size }
}

function NativeViewfinder({ ref, mode, facing, isFlashOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null)
  useKeepAwake()
  useImperativeHandle(ref, () => ({
    takePhoto: () => takePhoto(cameraViewRef.current),
    recordVideo: (maxSizeBytes) => recordVideo(cameraViewRef.current, maxSizeBytes),
    stopVideo: () => cameraViewRef.current?.stopRecording()
  }))

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      mode={mode === 'image' ? 'picture' : 'video'}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      enableTorch={isFlashOn && mode === 'video'}
      videoQuality='720p'
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  )
}

export const nativeCamera: Camera = { requestPermission: requestCameraPermission, Viewfinder: NativeViewfinder }
