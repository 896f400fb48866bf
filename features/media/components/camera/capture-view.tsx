import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { CameraHandle } from '@/adapters/camera'
import type { TemporaryFile } from '@/adapters/file-storage'
import { IconButton } from '@/components/ui/icon-button'
import { Pressable } from '@/components/ui/pressable'
import { useAdapters } from '@/context/adapters-context'

import { useMaxUploadBytes } from '../../hooks/use-max-upload-bytes'
import { type CameraMode, useShutter } from '../../hooks/use-shutter'
import { getMaxSizeBytes } from '../../utils/media-type'
import { VideoTimer } from './video-timer'

const SHUTTER_CLASSES = {
  image: 'h-[60px] w-[60px] rounded-full bg-on-fill',
  video: 'h-[60px] w-[60px] rounded-full bg-danger-fill',
  stop: 'h-8 w-8 rounded-lg bg-danger-fill'
}

interface CaptureViewProps {
  mode: CameraMode
  /** Shown under the shutter, except during a capture. */
  modeSelector: ReactNode
  onCapture: (file: TemporaryFile) => void
  onError: () => void
}

export function CaptureView({ mode, modeSelector, onCapture, onError }: CaptureViewProps): ReactElement {
  const { t } = useTranslation('media')
  const { Viewfinder } = useAdapters().media.camera
  const cameraRef = useRef<CameraHandle>(null)
  const [isReady, setIsReady] = useState(false)
  const [isFrontFacing, setIsFrontFacing] = useState(false)
  const [isFlashOn, setIsFlashOn] = useState(false)
  const maxVideoBytes = getMaxSizeBytes('video', useMaxUploadBytes())
  const { pressShutter, isCapturing, videoStartTimeMs } = useShutter(cameraRef, { mode, maxVideoBytes }, onCapture)
  const shutterAction = videoStartTimeMs === null ? mode : 'stop'

  return (
    <>
      <View className='h-14 items-center justify-center'>
        {videoStartTimeMs !== null && <VideoTimer startTimeMs={videoStartTimeMs} />}
      </View>
      <View className='flex-1 overflow-hidden rounded-3xl bg-surface'>
        <Viewfinder
          ref={cameraRef}
          mode={mode}
          facing={isFrontFacing ? 'front' : 'back'}
          isFlashOn={isFlashOn}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      </View>
      <View className='flex-row items-center justify-evenly pt-5'>
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off-outline'}
          color='onFill'
          label={isFlashOn ? t('camera.turnFlashOff') : t('camera.turnFlashOn')}
          onPress={() => setIsFlashOn(!isFlashOn)}
          className='h-12 w-12 bg-surface-muted'
        />
        <Pressable
          aria-label={t(`camera.shutter.${shutterAction}`)}
          disabled={!isReady}
          onPress={pressShutter}
          className='h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-on-fill'
        >
          <View className={SHUTTER_CLASSES[shutterAction]} />
        </Pressable>
        <IconButton
          icon='camera-reverse-outline'
          color='onFill'
          label={t('camera.switchCamera')}
          isDisabled={isCapturing}
          onPress={() => setIsFrontFacing(!isFrontFacing)}
          className='h-12 w-12 bg-surface-muted'
        />
      </View>
      <View className='min-h-16 justify-center'>{!isCapturing && modeSelector}</View>
    </>
  )
}
