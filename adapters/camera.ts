import type { ComponentType, Ref } from 'react'

import type { TemporaryFile } from './file-storage'

export interface CameraHandle {
  takePhoto(): Promise<TemporaryFile>
  /** Resolves after `stopVideo`, or when the file reaches `maxSizeBytes`. */
  recordVideo(maxSizeBytes: number): Promise<TemporaryFile>
  stopVideo(): void
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>
  mode: 'image' | 'video'
  facing: 'back' | 'front'
  isFlashOn: boolean
  onReady: () => void
  onError: () => void
}

export interface Camera {
  requestPermission(): Promise<boolean>
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>
}
