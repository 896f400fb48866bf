import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { TemporaryFile } from '@/adapters/file-storage'
import type { MediaAdapters } from '@/adapters/media'
import { EmptyState } from '@/components/common/empty-state'
import { Chip } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import { ToolbarToastSlot } from '@/components/ui/toast'
import { useAdapters } from '@/context/adapters-context'

import type { CameraMode } from '../../hooks/use-shutter'
import { openAppSettings } from '../../utils/permission-toast'
import { DarkOverlay } from '../dark-overlay'
import { CaptureView } from './capture-view'

const CAMERA_MODES: CameraMode[] = ['image', 'video']

type CameraAccess = 'pending' | 'granted' | 'cameraDenied' | 'microphoneDenied' | 'unavailable'

interface CameraOverlayProps {
  /** Hides the choice between photo and video. */
  fixedMode?: CameraMode
  onCapture: (file: TemporaryFile) => void
  onClose: () => void
}

async function requestAccess({ camera, audioRecorder }: MediaAdapters, mode: CameraMode): Promise<CameraAccess> {
  if (!(await camera.requestPermission())) return 'cameraDenied'
  if (mode === 'video' && !(await audioRecorder.requestPermission())) return 'microphoneDenied'
  return 'granted'
}

function CameraContent({ fixedMode, onCapture, onClose }: CameraOverlayProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const adapters = useAdapters().media
  const insets = useSafeAreaInsets()
  const [mode, setMode] = useState(fixedMode ?? 'image')
  const [access, setAccess] = useState<CameraAccess>('pending')

  useEffect(() => {
    requestAccess(adapters, mode).then(setAccess, () => setAccess('unavailable'))
  }, [adapters, mode])

  function selectMode(selectedMode: CameraMode): void {
    if (selectedMode === mode) return
    // The viewfinder adds the microphone to its session when it mounts, so it must wait for the permission.
    setAccess('pending')
    setMode(selectedMode)
  }

  function openSettings(): void {
    // The permissions are read again when the camera is next opened.
    onClose()
    openAppSettings()
  }

  const modeSelector = fixedMode === undefined && (
    <View className='flex-row justify-center gap-2 py-3'>
      {CAMERA_MODES.map((option) => (
        <Chip
          key={option}
          label={t(`types.${option}`)}
          isSelected={option === mode}
          onPress={() => selectMode(option)}
        />
      ))}
    </View>
  )

  return (
    <View className='flex-1' style={{ marginTop: insets.top, marginBottom: insets.bottom }}>
      {access === 'granted' && (
        <CaptureView
          mode={mode}
          modeSelector={modeSelector}
          onCapture={onCapture}
          onError={() => setAccess('unavailable')}
        />
      )}
      {access !== 'granted' && access !== 'pending' && (
        <>
          <EmptyState
            icon={access === 'microphoneDenied' ? 'mic-off-outline' : 'camera-outline'}
            title={t(`camera.${access}.title`)}
            message={t(`camera.${access}.message`)}
            action={
              access === 'unavailable' ? undefined : { label: t('common:actions.openSettings'), onPress: openSettings }
            }
          />
          {access === 'microphoneDenied' && modeSelector}
        </>
      )}
      <IconButton
        icon='close'
        color='onFill'
        label={t('common:actions.close')}
        onPress={onClose}
        className='absolute start-1.5 top-1.5'
      />
      <View className='absolute inset-x-0 top-14'>
        <ToolbarToastSlot />
      </View>
    </View>
  )
}

export function CameraOverlay(props: CameraOverlayProps): ReactElement {
  return (
    <DarkOverlay onClose={props.onClose}>
      <CameraContent {...props} />
    </DarkOverlay>
  )
}
