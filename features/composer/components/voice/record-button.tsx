import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector, type PanGesture, State } from 'react-native-gesture-handler'

import { IconCircle } from '@/components/ui/icon-circle'
import { getHitSlop } from '@/constants/layout'
import { useHasElapsed } from '@/hooks/use-has-elapsed'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { playHaptic } from '@/lib/ui/haptics'

import type { VoiceRecording } from '../../hooks/use-voice-recording'
import { BUTTON_SIZE_DP } from '../send-button'

const HELD_BUTTON_SIZE_DP = 48
const CANCEL_DISTANCE_DP = 100
const LOCK_DISTANCE_DP = 64
const MAX_TAP_DURATION_MS = 300
/** The microphone replaces Send under the finger, so the second half of a double tap must not start a recording. */
const ENABLE_DELAY_MS = 400

function createHoldGesture(recording: VoiceRecording, isRtl: boolean): PanGesture {
  const isHeld = (): boolean => recording.store.getState().status === 'held'

  return Gesture.Pan()
    .withTestId('record-gesture')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(recording.startRecording)
    .onUpdate(({ translationX, translationY }) => {
      const isCancelled = (isRtl ? translationX : -translationX) >= CANCEL_DISTANCE_DP
      const isLocked = -translationY >= LOCK_DISTANCE_DP
      if (!isHeld() || !(isCancelled || isLocked)) return
      playHaptic('selection')
      if (isCancelled) recording.discardRecording()
      else recording.lockRecording()
    })
    .onFinalize(({ state }) => {
      if (!isHeld()) return
      // Only a deliberate release sends. A tap, or a touch that the system cancels, continues hands-free.
      const isTap = recording.store.getState().durationMs < MAX_TAP_DURATION_MS
      if (isTap || state === State.CANCELLED) recording.lockRecording()
      else recording.sendRecording()
    })
}

function HoldIndicator(): ReactElement {
  return (
    <View
      className='absolute -inset-2.5 items-center justify-center rounded-full bg-action-container'
      style={{ pointerEvents: 'none' }}
    >
      <IconCircle icon='mic' tone='actionFill' size={HELD_BUTTON_SIZE_DP} iconSize={24} />
    </View>
  )
}

interface RecordButtonProps {
  recording: VoiceRecording
  isHeld: boolean
}

export function RecordButton({ recording, isHeld }: RecordButtonProps): ReactElement {
  const { t } = useTranslation('media')
  const isEnabled = useHasElapsed(ENABLE_DELAY_MS)
  const holdGesture = createHoldGesture(recording, useIsRtl()).enabled(isEnabled)

  function recordHandsFree(): void {
    recording.startRecording()
    recording.lockRecording()
  }

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role='button'
        aria-label={t('voice.record')}
        aria-busy={!isEnabled}
        accessibilityHint={t('voice.recordHint')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={recordHandsFree}
        collapsable={false}
        hitSlop={getHitSlop(BUTTON_SIZE_DP)}
      >
        <IconCircle icon='mic' tone='actionFill' size={BUTTON_SIZE_DP} iconSize={22} />
        {isHeld && <HoldIndicator />}
      </View>
    </GestureDetector>
  )
}
