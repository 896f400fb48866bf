import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { SeekBar } from '@/features/media/components/content/seek-bar'
import { useAudioClip } from '@/features/media/hooks/use-audio-clip'
import type { LocalFile } from '@/features/media/schemas/media.schema'
import { playbackStore } from '@/features/media/store/playback-store'
import { useDrafts } from '@/features/outbox/hooks/use-draft'
import { useFormatter } from '@/hooks/use-formatter'

import { DeleteDraftButton } from '../delete-draft-button'
import { SendVoiceButton } from './send-voice-button'

interface DraftVoiceNoteProps {
  chatId: string
  voiceNote: LocalFile
  onSend: () => void
}

function stopClip(clipKey: string): void {
  if (playbackStore.getState().clipKey === clipKey) playbackStore.stopPlayback()
}

/** Replaces the input row while the draft has a voice note, which can be played, deleted or sent. */
export function DraftVoiceNote({ chatId, voiceNote, onSend }: DraftVoiceNoteProps): ReactElement {
  const { t } = useTranslation(['composer', 'media'])
  const { formatTimer } = useFormatter()
  const drafts = useDrafts()
  const clip = useAudioClip(voiceNote)
  useEffect(() => () => stopClip(voiceNote.uri), [voiceNote.uri])
  const action = clip.status === 'paused' ? 'play' : 'pause'

  return (
    <View className='flex-row items-center py-1.5 pe-3 ps-1'>
      <DeleteDraftButton
        label={t('media:voice.delete')}
        confirmationTitle={t('draft.deleteVoiceNoteTitle')}
        onDelete={() => drafts.updateDraft(chatId, 'reply', { voiceNote: null })}
      />
      <View className='me-2 ms-0.5 min-h-10 flex-1 flex-row items-center rounded-[20px] bg-surface-muted pe-3.5'>
        <IconButton
          icon={action}
          iconSize={22}
          color='actionText'
          label={t(`media:audio.${action}`)}
          onPress={clip.togglePlayback}
          className='-my-0.5'
        />
        <SeekBar
          positionMs={clip.positionMs}
          durationMs={clip.durationMs}
          waveform={voiceNote.waveform}
          onDrag={clip.previewSeek}
          onSeek={clip.seekTo}
        />
        <Text variant='preview' hasTabularDigits className='ms-2.5'>
          {formatTimer(clip.positionMs > 0 ? clip.positionMs : clip.durationMs)}
        </Text>
      </View>
      <SendVoiceButton onPress={onSend} />
    </View>
  )
}
