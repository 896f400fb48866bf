import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { ToolbarToastSlot } from '@/components/ui/toast'
import { useFormatter } from '@/hooks/use-formatter'

import { useSaveMedia, useShareMedia } from '../../hooks/use-export-media'
import { isLocalFile, type MediaSource } from '../../schemas/media.schema'
import { getFileName } from '../../utils/file-name'
import { getMediaType } from '../../utils/media-type'

interface ViewerToolbarProps {
  source: MediaSource
  extraAction?: ReactNode
  onClose: () => void
}

export function ViewerToolbar({ source, extraAction, onClose }: ViewerToolbarProps): ReactElement {
  const { t } = useTranslation(['media', 'common'])
  const { formatByteSize, formatFullDate } = useFormatter()
  const insets = useSafeAreaInsets()
  const saveMedia = useSaveMedia()
  const shareMedia = useShareMedia()
  const size = formatByteSize(source.sizeBytes)

  return (
    <View className='absolute inset-x-0 top-0 bg-scrim/70' style={{ paddingTop: insets.top }}>
      <View className='min-h-14 flex-row items-center px-1.5'>
        <IconButton icon='close' color='onFill' label={t('common:actions.close')} onPress={onClose} />
        <View className='flex-1 px-1'>
          <Text variant='heading' role='heading' numberOfLines={1}>
            {source.fileName === null ? t(`types.${getMediaType(source.mime)}`) : getFileName(source)}
          </Text>
          <Text variant='caption' numberOfLines={1} className='font-normal opacity-80'>
            {isLocalFile(source) ? size : t('viewer.details', { date: formatFullDate(source.createdAt), size })}
          </Text>
        </View>
        {extraAction}
        <IconButton
          icon='download-outline'
          color='onFill'
          label={t('common:actions.save')}
          onPress={() => saveMedia(source)}
        />
        <IconButton
          icon='share-outline'
          color='onFill'
          label={t('common:actions.share')}
          onPress={() => shareMedia(source)}
        />
      </View>
      <ToolbarToastSlot />
    </View>
  )
}
