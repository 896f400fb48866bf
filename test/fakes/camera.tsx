import { useEffect, useImperativeHandle, useRef } from 'react'

import type { Camera, ViewfinderProps } from '@/adapters/camera'

import type { FakeFileStorage } from './file-storage'

export function createFakeCamera(fileStorage: FakeFileStorage): Camera & { isPermissionGranted: boolean } {
  function FakeViewfinder({ ref, onReady }: ViewfinderProps) {
    const finishVideoRef = useRef<() => void>(null)
    useEffect(onReady, [onReady])
    useImperativeHandle(ref, () => ({
      takePhoto: async () => fileStorage.createTemporaryFile({ mime: 'image/jpeg', width: 1200, height: 1600 }),
      recordVideo: () =>
        new Promise((resolve) => {
          finishVideoRef.current = () => resolve(fileStorage.createTemporaryFile({ mime: 'video/mp4' }))
        }),
      stopVideo: () => finishVideoRef.current?.()
    }))
    return null
  }

  const camera = {
    isPermissionGranted: true,
    requestPermission: async (): Promise<boolean> => camera.isPermissionGranted,
    Viewfinder: FakeViewfinder
  }
  return camera
}
