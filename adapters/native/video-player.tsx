import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import type { ReactElement } from 'react'

import type { VideoPlayerProps } from '../video-player'

export function NativeVideoPlayer({ uri, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play())
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError()
  })

  return <VideoView player={player} style={{ flex: 1 }} contentFit='contain' nativeControls />
}
