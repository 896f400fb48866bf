import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'

import type { LibraryItem } from '../../schemas/media.schema'
import { getFileName } from '../../utils/file-name'
import { getMediaType } from '../../utils/media-type'
import { MediaThumbnail } from '../media-thumbnail'
import { SelectionMark } from '../selection-mark'
import { VideoBadge } from '../video-badge'

export interface MediaTileProps {
  item: LibraryItem
  size: number
  /** Makes the tile a checkbox. */
  isSelected?: boolean
  onPress: (item: LibraryItem) => void
  onLongPress?: (item: LibraryItem) => void
}

export function MediaTile({ item, size, isSelected, onPress, onLongPress }: MediaTileProps): ReactElement {
  const { t } = useTranslation('media')
  const type = getMediaType(item.mime)
  return (
    <Pressable
      accessibilityRole={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={t('library.tileLabel', { type: t(`types.${type}`), fileName: getFileName(item) })}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
    >
      <MediaThumbnail source={item} size={size} />
      {type === 'video' && <VideoBadge source={item} />}
      {isSelected && <View className='absolute inset-0 border-[3px] border-action-fill bg-action-fill/10' />}
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} className='absolute end-2 top-2' />}
    </Pressable>
  )
}
