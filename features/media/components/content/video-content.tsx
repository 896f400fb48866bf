import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'

import { useMediaFile } from '../../hooks/use-media-file'
import { getBubbleFrame, getPreviewVariant } from '../../utils/preview'
import { FileImage } from '../file-image'
import { PictureCorner } from '../picture-corner'
import { PlaySymbol } from '../play-symbol'
import { UploadCover } from '../transfer-progress'
import { VideoBadge } from '../video-badge'
import { useOpenViewer } from '../viewer/media-viewer-provider'
import type { ContentProps } from './content-props'

export function VideoContent({ source, upload, onLongPress, metadata }: ContentProps): ReactElement {
  const { t } = useTranslation('media')
  const openViewer = useOpenViewer()
  const stillImage = useMediaFile(source, getPreviewVariant(source) ?? 'frame')

  return (
    <View className='overflow-hidden rounded-xl bg-scrim/80' style={getBubbleFrame(source)}>
      <Pressable
        aria-label={t('video.play')}
        onPress={() => openViewer?.(source)}
        onLongPress={onLongPress}
        className='flex-1 items-center justify-center'
      >
        <FileImage file={stillImage} />
        {upload === null && <PlaySymbol />}
        <VideoBadge source={source} />
      </Pressable>
      {upload && <UploadCover {...upload} />}
      {metadata && <PictureCorner>{metadata}</PictureCorner>}
    </View>
  )
}
