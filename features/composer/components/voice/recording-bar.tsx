import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { showToast } from '@/components/ui/toast'
import { MAX_RECORDING_MS } from '@/features/media/store/recording-store'
import { MAX_SIZE_BYTES } from '@/features/media/utils/media-type'
import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { VoiceRecording } from '../../hooks/use-voice-recording'

const MIN_BAR_HEIGHT_DP = 4
const BAR_HEIGHT_RANGE_DP = 22

/** Shows as many of the latest `levels` as fit. */
function LevelBars({ levels }: { levels: number[] }): ReactElement {
  return (
    <View className='h-7 flex-1 flex-row items-center justify-end gap-0.5 overflow-hidden' aria-hidden>
      {levels.map((level, index) => (
        <View
          key={index}
          className='w-[3px] rounded-full bg-action-text'
          style={{ height: MIN_BAR_HEIGHT_DP + level * BAR_HEIGHT_RANGE_DP }}
        />
      ))}
    </View>
  )
}

export function RecordingBar({ recording }: { recording: VoiceRecording }): ReactElement {
  const { t } = useTranslation('media')
  const { formatTimer, formatByteSize } = useFormatter()
  const { status, durationMs, levels } = useStore(recording.store)
  const isHeld = status === 'held'
  const isLimitReached = durationMs >= MAX_RECORDING_MS

  useEffect(() => {
    if (isLimitReached) showToast({ message: t('voice.limitReached', { limit: formatByteSize(MAX_SIZE_BYTES.audio) }) })
  }, [isLimitReached, t, formatByteSize])

  return (
    <View
      className={mergeClassNames(
        'absolute inset-0 flex-row items-center gap-2 bg-surface',
        isHeld ? 'pe-[72px] ps-4' : 'pe-16 ps-1'
      )}
    >
      {!isHeld && (
        <IconButton
          icon='trash-outline'
          color='dangerText'
          label={t('voice.delete')}
          onPress={recording.discardRecording}
        />
      )}
      <View
        className={mergeClassNames(
          'h-2.5 w-2.5 rounded-full',
          status === 'saving' ? 'bg-control-border' : 'bg-danger-fill'
        )}
      />
      <Text variant='row' role='timer' hasTabularDigits>
        {formatTimer(durationMs)}
      </Text>
      <LevelBars levels={levels} />
      {isHeld && (
        <View className='ms-2 shrink flex-row items-center gap-0.5'>
          <Icon name='chevron-back' size={16} color='textMuted' />
          <Text variant='preview' color='textMuted' numberOfLines={1} className='shrink'>
            {t('voice.slideToCancel')}
          </Text>
        </View>
      )}
      {status === 'locked' && (
        <IconButton
          icon='stop-circle-outline'
          iconSize={28}
          label={t('voice.stop')}
          onPress={recording.stopRecording}
        />
      )}
    </View>
  )
}
