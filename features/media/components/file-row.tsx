import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import type { Media } from '../schemas/media.schema'
import { getFileName } from '../utils/file-name'
import { getMediaType } from '../utils/media-type'
import { FileTypeBadge } from './file-type-badge'
import { SelectionMark } from './selection-mark'

interface FileRowProps {
  file: Media
  senderName: string | null
  /** Makes the row a checkbox. */
  isSelected?: boolean
  hasSeparator: boolean
  onPress: () => void
  onLongPress?: () => void
}

/** A document or an audio file in a list. */
export function FileRow({ file, senderName, isSelected, hasSeparator, ...handlers }: FileRowProps): ReactElement {
  const { t } = useTranslation('media')
  const { formatByteSize, formatShortDate } = useFormatter()
  const fileName = getFileName(file)
  const title = t('library.tileLabel', { type: t(`types.${getMediaType(file.mime)}`), fileName })
  const details = t('viewer.details', { date: formatShortDate(file.createdAt), size: formatByteSize(file.sizeBytes) })

  return (
    <Pressable
      feedback='highlight'
      accessibilityRole={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[title, senderName, details].filter(Boolean).join(', ')}
      className='flex-row items-center gap-3 px-4 py-2.5'
      {...handlers}
    >
      <FileTypeBadge file={file} />
      <View className='flex-1 items-start gap-0.5'>
        <Text variant='row' numberOfLines={1} largeTextLineCount={2} className='max-w-full'>
          {fileName}
        </Text>
        {/* Separate texts keep their order when the name and the date have different directions. */}
        <View className='max-w-full flex-row flex-wrap gap-x-1'>
          {senderName !== null && (
            <View className='max-w-full flex-row'>
              <Text variant='footnote' color='textMuted' numberOfLines={1} className='shrink'>
                {senderName}
              </Text>
              <Text variant='footnote' color='textMuted'>
                {t('library.senderSeparator')}
              </Text>
            </View>
          )}
          <Text variant='footnote' color='textMuted'>
            {details}
          </Text>
        </View>
      </View>
      {isSelected === undefined ? (
        <Icon name='ellipsis-horizontal' size={22} color='textMuted' />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
      {hasSeparator && <Separator className='absolute bottom-0 end-0 start-[84px]' />}
    </Pressable>
  )
}
