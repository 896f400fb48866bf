import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HighlightedText, useHighlightQuery } from '@/components/common/highlighted-text'
import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { isApiError } from '@/lib/network/api-error'
import { mergeClassNames } from '@/lib/ui/class-names'

import { useOpenFile } from '../../hooks/use-export-media'
import { getExtension, getFileName } from '../../utils/file-name'
import { BUBBLE_CONTENT_WIDTH_DP } from '../../utils/preview'
import { FileTypeBadge } from '../file-type-badge'
import { TransferProgress, UploadProgress } from '../transfer-progress'
import { CARD_CLASSES, type ContentProps } from './content-props'
import { DeletedContent } from './deleted-content'

export function FileContent({ source, direction, upload, onLongPress }: ContentProps): ReactElement {
  const { t } = useTranslation('media')
  const { formatByteSize } = useFormatter()
  const highlightQuery = useHighlightQuery()
  const { openFile, cancelDownload, progress, error } = useOpenFile(source)
  if (isApiError(error, 'not_found')) return <DeletedContent type='file' direction={direction} />

  const fileName = getFileName(source)
  const format = getExtension(fileName).toUpperCase() || t('types.file')
  const download = progress === null ? null : { progress, onCancel: cancelDownload }
  const transfer = upload ?? download

  return (
    <View
      className={mergeClassNames('flex-row items-center rounded-xl pe-1', CARD_CLASSES[direction])}
      style={{ minWidth: BUBBLE_CONTENT_WIDTH_DP }}
    >
      <Pressable
        aria-label={t('file.open', { fileName })}
        onPress={openFile}
        onLongPress={onLongPress}
        className='shrink grow flex-row items-center py-1.5 ps-1.5'
      >
        <FileTypeBadge file={source} />
        <View className='shrink grow pe-1 ps-2.5'>
          <HighlightedText text={fileName} query={highlightQuery} variant='heading' numberOfLines={2} />
          <Text variant='caption' color='bubbleMetadata' className='font-normal'>
            {t('file.details', { format, size: formatByteSize(source.sizeBytes) })}
          </Text>
        </View>
        {transfer === null && (
          <View className='w-11 items-center'>
            <Icon name='download-outline' color='bubbleLink' />
          </View>
        )}
      </Pressable>
      {upload && <UploadProgress {...upload} color='bubbleLink' />}
      {!upload && download && <TransferProgress {...download} direction='download' color='bubbleLink' />}
    </View>
  )
}
