import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Pressable } from '@/components/ui/pressable'
import { SectionHeading } from '@/components/ui/section-heading'
import { Text } from '@/components/ui/text'
import { useContentWidthDp } from '@/context/pane-context'

import { type LibraryUpload, useLibraryUploads } from '../../store/library-uploads'
import { getTileSize, GRID_GAP_DP } from '../../utils/grid-rows'
import { getPreviewVariant } from '../../utils/preview'
import { MediaThumbnail } from '../media-thumbnail'
import { TransferProgress, UploadCover } from '../transfer-progress'

function UploadTile({ upload, size }: { upload: LibraryUpload; size: number }): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const uploads = useLibraryUploads()
  const { fileName } = upload.file
  const cancelUpload = (): void => uploads.cancelUpload(upload)

  if (!upload.hasFailed && getPreviewVariant(upload.file) === null) {
    return (
      <View
        className='items-center justify-center gap-1 bg-action-container px-1.5'
        style={{ width: size, height: size }}
      >
        <TransferProgress direction='upload' progress={upload.progress} onCancel={cancelUpload} />
        <Text variant='caption' numberOfLines={1} className='max-w-full'>
          {fileName}
        </Text>
      </View>
    )
  }
  if (!upload.hasFailed) {
    return (
      <View>
        <MediaThumbnail source={upload.file} size={size} />
        <UploadCover progress={upload.progress} onCancel={cancelUpload} />
      </View>
    )
  }

  return (
    <View className='bg-danger-container' style={{ width: size, height: size }}>
      <Pressable
        aria-label={t('library.retryUpload', { fileName })}
        onPress={() => uploads.startUpload(upload.file)}
        className='flex-1 items-center justify-center gap-0.5 px-1.5 pt-3'
      >
        <Icon name='refresh' size={28} color='dangerText' />
        <Text variant='label' color='dangerText'>
          {t('common:actions.retry')}
        </Text>
        <Text variant='caption' numberOfLines={1} className='max-w-full'>
          {fileName}
        </Text>
      </Pressable>
      <IconButton
        icon='close'
        iconSize={20}
        label={t('removeFile', { fileName })}
        onPress={cancelUpload}
        className='absolute end-0 top-0'
      />
    </View>
  )
}

/** The uploads that are queued, in progress or failed. */
export function UploadStrip(): ReactElement | null {
  const { t } = useTranslation('media')
  const { uploads } = useStore(useLibraryUploads().store)
  const tileSize = getTileSize(useContentWidthDp())
  if (uploads.length === 0) return null

  const haveAllFailed = uploads.every((upload) => upload.hasFailed)
  return (
    <View>
      <SectionHeading
        title={haveAllFailed ? t('library.notUploaded') : t('library.uploading')}
        color={haveAllFailed ? 'dangerText' : 'text'}
        count={uploads.length}
      />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: GRID_GAP_DP }}>
        {uploads.map((upload) => (
          <UploadTile key={upload.file.uri} upload={upload} size={tileSize} />
        ))}
      </ScrollView>
    </View>
  )
}
