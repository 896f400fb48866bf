import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Pressable } from '@/components/ui/pressable'
import { useAdapters } from '@/context/adapters-context'

import { useMediaFile } from '../../hooks/use-media-file'
import type { MediaSource } from '../../schemas/media.schema'
import { playbackStore } from '../../store/playback-store'
import { CenteredLayer } from '../centered-layer'
import { PlaySymbol } from '../play-symbol'
import { FileStatus } from './file-status'

function VideoPlayback({ source }: { source: MediaSource }): ReactElement {
  const { VideoPlayer } = useAdapters().media
  const file = useMediaFile(source)
  const insets = useSafeAreaInsets()
  useEffect(() => playbackStore.stopPlayback(), [])

  return (
    <View className='absolute inset-0 bg-scrim' style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {/* The margin keeps the player's controls clear of the toolbar and the pager. */}
      <View className='my-14 flex-1'>
        {file.uri !== null && <VideoPlayer uri={file.uri} onError={file.markBroken} />}
      </View>
      <FileStatus file={file} type='video' />
    </View>
  )
}

interface VideoStageProps {
  source: MediaSource
  shouldAutoplay: boolean
}

/** A play button until it is pressed, so that swiping past a video does not download it. */
export function VideoStage({ source, shouldAutoplay }: VideoStageProps): ReactElement {
  const { t } = useTranslation('media')
  const [isStarted, setIsStarted] = useState(shouldAutoplay)
  if (isStarted) return <VideoPlayback source={source} />

  return (
    <CenteredLayer>
      <Pressable aria-label={t('video.play')} onPress={() => setIsStarted(true)}>
        <PlaySymbol />
      </Pressable>
    </CenteredLayer>
  )
}
