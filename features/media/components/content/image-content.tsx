import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useMediaFile } from '../../hooks/use-media-file'
import { getBubbleFrame } from '../../utils/preview'
import { FileImage } from '../file-image'
import { UploadCover } from '../transfer-progress'
import { useOpenViewer } from '../viewer/media-viewer-provider'
import { CARD_CLASSES, type ContentProps } from './content-props'
import { DeletedContent } from './deleted-content'

const STICKER_FRAME = { width: 128, height: 128 }

interface ImageContentProps extends ContentProps {
  type: 'image' | 'sticker'
}

export function ImageContent({ type, source, direction, upload, onLongPress }: ImageContentProps): ReactElement {
  const { t } = useTranslation('media')
  const file = useMediaFile(source)
  const openViewer = useOpenViewer()
  const { status } = file
  if (status === 'deleted') return <DeletedContent type={type} direction={direction} />

  const failureMessage = status === 'offline' || status === 'broken' ? t(`image.${status}`) : null
  return (
    <View className='overflow-hidden rounded-xl' style={type === 'sticker' ? STICKER_FRAME : getBubbleFrame(source)}>
      <Pressable
        aria-label={failureMessage ?? t(`types.${type}`)}
        onPress={() => (failureMessage === null ? openViewer?.(source) : file.reloadFile())}
        onLongPress={onLongPress}
        className={mergeClassNames(
          'absolute inset-0 items-center justify-center gap-2',
          status !== 'ready' && CARD_CLASSES[direction]
        )}
      >
        <FileImage file={file} contentFit={type === 'sticker' ? 'contain' : 'cover'} />
        {status === 'loading' && upload === null && <Spinner color='bubbleMetadata' />}
        {failureMessage !== null && (
          <>
            <Icon name={status === 'offline' ? 'cloud-offline-outline' : 'refresh'} size={28} color='bubbleMetadata' />
            <Text variant='label' color='bubbleMetadata' className='px-3 text-center'>
              {failureMessage}
            </Text>
          </>
        )}
      </Pressable>
      {upload && <UploadCover {...upload} />}
    </View>
  )
}
