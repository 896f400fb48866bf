import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { Media } from '../schemas/media.schema'
import { getFileName } from '../utils/file-name'
import { getMediaType } from '../utils/media-type'
import { FileTypeBadge } from './file-type-badge'
import { SelectionMark } from './selection-mark'
import { SenderLine } from './sender-line'

interface FileRowProps {
  file: Media
  senderName: string | null
  /** Makes the row a checkbox. */
  isSelected?: boolean
  /** Replaces the ellipsis. It is outside the row's touch target, so screen readers reach both. */
  control?: ReactNode
  hasSeparator: boolean
  onPress: () => void
  onLongPress?: () => void
}

/** A document or an audio file in a list. */
export function FileRow({
  file,
  senderName,
  isSelected,
  control,
  hasSeparator,
  ...handlers
}: FileRowProps): ReactElement {
  const { t } = useTranslation('media')
  const { formatByteSize, formatShortDate } = useFormatter()
  const fileName = getFileName(file)
  const title = t('library.tileLabel', { type: t(`types.${getMediaType(file.mime)}`), fileName })
  const details = t('viewer.details', { date: formatShortDate(file.createdAt), size: formatByteSize(file.sizeBytes) })

  return (
    <View className='justify-center'>
      <Pressable
        feedback='highlight'
        accessibilityRole={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        aria-label={[title, senderName, details].filter(Boolean).join(', ')}
        className={mergeClassNames('flex-row items-center gap-3 py-2.5 ps-4', control ? 'pe-14' : 'pe-4')}
        {...handlers}
      >
        <FileTypeBadge file={file} />
        <View className='flex-1 items-start gap-0.5'>
          <Text variant='row' numberOfLines={1} largeTextLineCount={2} className='max-w-full'>
            {fileName}
          </Text>
          <SenderLine senderName={senderName} details={details} />
        </View>
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        {isSelected === undefined && !control && <Icon name='ellipsis-horizontal' size={22} color='textMuted' />}
      </Pressable>
      {control ? <View className='absolute end-1.5'>{control}</View> : null}
      {hasSeparator && <Separator className='absolute bottom-0 end-0 start-[84px]' />}
    </View>
  )
}
