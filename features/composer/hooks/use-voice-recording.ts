import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState, Keyboard } from 'react-native'

import { RECORDING_MIME } from '@/adapters/audio-recorder'
import { showToast } from '@/components/ui/toast'
import { useAdapters } from '@/context/adapters-context'
import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import type { LocalFile } from '@/features/media/schemas/media.schema'
import { playbackStore } from '@/features/media/store/playback-store'
import { createRecordingStore, type RecordingStore } from '@/features/media/store/recording-store'
import { showPermissionToast } from '@/features/media/utils/permission-toast'
import { reportError } from '@/lib/error-reporter'
import { playHaptic } from '@/lib/ui/haptics'

const VOICE_NOTE_FILE_NAME = 'voice-note.m4a'

export interface VoiceRecording {
  store: RecordingStore
  startRecording: () => void
  lockRecording: () => void
  sendRecording: () => void
  discardRecording: () => void
}

/** Stops the recording, and keeps it, when anything else takes over the screen or the audio session. */
function useStopOnInterruption(store: RecordingStore): void {
  useFocusEffect(useCallback(() => () => store.stopRecording(), [store]))

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // Android also reports `background` during the permission prompt, when nothing has been recorded yet.
      if (appState === 'background' && store.getState().durationMs > 0) store.stopRecording()
    })
    const unsubscribePlayback = playbackStore.subscribe(({ status }) => status === 'loading' && store.stopRecording())
    return () => {
      appStateSubscription.remove()
      unsubscribePlayback()
    }
  }, [store])
}

export function useVoiceRecording(onRecorded: (file: LocalFile) => void): VoiceRecording {
  const { t } = useTranslation('media')
  const adapters = useAdapters().media
  const files = useAccountFiles()
  const [store] = useState(() => createRecordingStore(adapters))
  useStopOnInterruption(store)
  useEffect(() => () => void store.discardRecording().catch(reportError), [store])

  function startRecording(): void {
    playbackStore.stopPlayback()
    playHaptic('impact')
    store.startRecording().then(
      (isGranted) => !isGranted && showPermissionToast(t('voice.microphoneDenied')),
      () => showToast({ message: t('voice.failed') })
    )
  }

  function lockRecording(): void {
    // Typing would replace the recorder with the Send button.
    Keyboard.dismiss()
    store.lockRecording()
  }

  async function sendRecording(): Promise<void> {
    const file = await store.finishRecording()
    if (file === null) return showToast({ message: t('voice.tooShort') })
    onRecorded(await files.storeTemporaryFile({ ...file, mime: RECORDING_MIME, fileName: VOICE_NOTE_FILE_NAME }))
  }

  return {
    store,
    startRecording,
    lockRecording,
    sendRecording: () => void sendRecording().catch(reportError),
    discardRecording: () => void store.discardRecording().catch(reportError)
  }
}
