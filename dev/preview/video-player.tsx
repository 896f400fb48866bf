import type { ReactElement } from 'react'

import type { VideoPlayerProps } from '@/adapters/video-player'

export function PreviewVideoPlayer({ uri, onError }: VideoPlayerProps): ReactElement {
  return <video src={uri} style={{ width: '100%', height: '100%' }} controls autoPlay onError={onError} />
}
