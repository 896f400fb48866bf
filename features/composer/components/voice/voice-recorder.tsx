import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { RECORDING_MIME } from '@/adapters/audio-recorder'
import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { showToast } from '@/components/ui/toast'
import { getHitSlop } from '@/constants/layout'
import { useCurrentUser } from '@/features/accounts/queries/use-queries'
import { normalizeMime } from '@/features/media/utils/media-type'

import type { VoiceRecording } from '../../hooks/use-voice-recording'
import { BUTTON_SIZE_DP } from '../send-button'
import { RecordButton } from './record-button'
import { RecordingBar } from './recording-bar'
import { SendVoiceButton } from './send-voice-button'

/** A site may name the codec or its container. */
const AAC_MIMES = ['audio/aac', RECORDING_MIME]

/** A site that lists no types, or whose list is not known yet, is assumed to accept AAC. */
function isAacAccepted(acceptedAudioTypes: string[] = []): boolean {
  return acceptedAudioTypes.length === 0 || acceptedAudioTypes.some((mime) => AAC_MIMES.includes(normalizeMime(mime)))
}

/** The last child of the composer row. While recording, its bar covers that row. */
export function VoiceRecorder({ recording }: { recording: VoiceRecording }): ReactElement {
  const { t } = useTranslation('media')
  const acceptedAudioTypes = useCurrentUser().data?.acceptedAudioTypes
  const status = useStore(recording.store, (state) => state.status)
  const isActive = status !== 'idle'

  if (!isActive && !isAacAccepted(acceptedAudioTypes)) {
    return (
      <Pressable
        aria-label={t('voice.record')}
        hitSlop={getHitSlop(BUTTON_SIZE_DP)}
        onPress={() => showToast({ message: t('voice.formatRefused') })}
      >
        <IconCircle icon='mic-off-outline' tone='expired' size={BUTTON_SIZE_DP} iconSize={22} />
      </Pressable>
    )
  }

  return (
    <>
      {isActive && <RecordingBar recording={recording} />}
      {status === 'idle' || status === 'held' ? (
        <RecordButton recording={recording} isHeld={status === 'held'} />
      ) : (
        <SendVoiceButton onPress={recording.sendRecording} />
      )}
    </>
  )
}
