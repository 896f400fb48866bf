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
import { PictureCorner } from '../picture-corner'
import { UploadCover } from '../transfer-progress'
import { useOpenViewer } from '../viewer/media-viewer-provider'
import { CARD_CLASSES, type ContentProps } from './content-props'
import { DeletedContent } from './deleted-content'

const STICKER_FRAME = { width: 128, height: 128 }
const FAILURE_ICONS = { offline: 'cloud-offline-outline', broken: 'refresh', deleted: 'trash-outline' } as const

interface ImageContentProps extends ContentProps {
  type: 'image' | 'sticker'
  tileLabel?: string
}

export function ImageContent({
  type,
  source,
  direction,
  upload,
  onLongPress,
  metadata,
  tileLabel
}: ImageContentProps): ReactElement {
  const { t } = useTranslation('media')
  const file = useMediaFile(source)
  const openViewer = useOpenViewer()
  const { status } = file
  if (status === 'deleted' && !tileLabel)
    return <DeletedContent type={type} direction={direction} metadata={metadata} />

  const failureMessages = { offline: t('image.offline'), broken: t('image.broken'), deleted: t('deleted.image') }
  const hasFailed = status !== 'loading' && status !== 'ready'
  const failureMessage = hasFailed ? failureMessages[status] : null
  const frame = type === 'sticker' ? STICKER_FRAME : getBubbleFrame(source)
  return (
    <View className={tileLabel ? 'flex-1' : 'overflow-hidden rounded-xl'} style={tileLabel ? undefined : frame}>
      <Pressable
        aria-label={failureMessage ?? tileLabel ?? t(`types.${type}`)}
        onPress={() => (failureMessage === null ? openViewer?.(source) : file.reloadFile())}
        onLongPress={onLongPress}
        className={mergeClassNames(
          'absolute inset-0 items-center justify-center gap-2',
          status !== 'ready' && CARD_CLASSES[direction]
        )}
      >
        <FileImage file={file} contentFit={type === 'sticker' ? 'contain' : 'cover'} />
        {status === 'loading' && upload === null && <Spinner color='bubbleMetadata' />}
        {hasFailed && (
          <>
            <Icon name={FAILURE_ICONS[status]} size={28} color='bubbleMetadata' />
            <Text variant='label' color='bubbleMetadata' className='px-3 text-center'>
              {failureMessage}
            </Text>
          </>
        )}
      </Pressable>
      {upload && <UploadCover {...upload} />}
      {metadata && <PictureCorner>{metadata}</PictureCorner>}
    </View>
  )
}
