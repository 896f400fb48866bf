import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState, Keyboard } from 'react-native'

import { RECORDING_MIME } from '@/adapters/audio-recorder'
import type { TemporaryFile } from '@/adapters/file-storage'
import { showToast } from '@/components/ui/toast'
import { useAdapters } from '@/context/adapters-context'
import { useAccountFiles } from '@/features/media/hooks/use-account-files'
import { playbackStore } from '@/features/media/store/playback-store'
import { createRecordingStore, type RecordingStore } from '@/features/media/store/recording-store'
import { showPermissionToast } from '@/features/media/utils/permission-toast'
import { useDrafts } from '@/features/outbox/hooks/use-draft'
import { reportError } from '@/lib/error-reporter'
import { playHaptic } from '@/lib/ui/haptics'

const VOICE_NOTE_FILE_NAME = 'voice-note.m4a'

export interface VoiceRecording {
  store: RecordingStore
  startRecording: () => void
  lockRecording: () => void
  /** Keeps the recording in the draft. */
  stopRecording: () => void
  sendRecording: () => void
  discardRecording: () => void
}

/** Stops the recording, and keeps it, when anything else takes over the screen or the audio session. */
function useStopOnInterruption(store: RecordingStore): void {
  const { backgroundTasks } = useAdapters()
  const stopRecording = useCallback(() => {
    if (store.getState().status === 'idle') return
    // iOS could otherwise suspend the app, and later end it, before the file has reached the draft.
    const endDelay = backgroundTasks.delaySuspension(() => {})
    store.stopRecording().catch(reportError).finally(endDelay)
  }, [backgroundTasks, store])
  // The cleanup also runs on unmount.
  useFocusEffect(useCallback(() => stopRecording, [stopRecording]))

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // This includes `inactive`, the state in which the iOS app switcher can end the process. The permission prompt
      // also changes the state, when nothing has been recorded yet.
      if (appState !== 'active' && store.getState().durationMs > 0) stopRecording()
    })
    const unsubscribePlayback = playbackStore.subscribe(({ status }) => status === 'loading' && stopRecording())
    return () => {
      appStateSubscription.remove()
      unsubscribePlayback()
    }
  }, [stopRecording, store])
}

/** Records into the reply draft of `chatId`. `onSend` sends the voice note of that draft. */
export function useVoiceRecording(chatId: string, onSend: () => void): VoiceRecording {
  const { t } = useTranslation('media')
  const adapters = useAdapters().media
  const files = useAccountFiles()
  const drafts = useDrafts()

  async function saveVoiceNote(file: TemporaryFile): Promise<void> {
    const voiceNote = await files.storeTemporaryFile({ ...file, mime: RECORDING_MIME, fileName: VOICE_NOTE_FILE_NAME })
    drafts.updateDraft(chatId, 'reply', { voiceNote })
  }

  const [store] = useState(() => createRecordingStore(adapters, saveVoiceNote))
  useStopOnInterruption(store)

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

  function stopRecording(onSaved?: () => void): void {
    store.stopRecording({ onSaved, onTooShort: () => showToast({ message: t('voice.tooShort') }) }).catch(reportError)
  }

  return {
    store,
    startRecording,
    lockRecording,
    stopRecording: () => stopRecording(),
    sendRecording: () => stopRecording(onSend),
    discardRecording: () => void store.discardRecording().catch(reportError)
  }
}
