import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { Media } from '../../schemas/media.schema'
import { getFileName } from '../../utils/file-name'
import { getMediaType } from '../../utils/media-type'
import { MediaThumbnail } from '../media-thumbnail'
import { VideoBadge } from '../video-badge'

export interface MediaTileProps {
  item: Media
  size: number
  /** Makes the tile a checkbox. */
  isSelected?: boolean
  onPress: (item: Media) => void
  onLongPress?: (item: Media) => void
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
      {isSelected !== undefined && (
        <View
          className={mergeClassNames(
            'absolute end-2 top-2 h-6 w-6 items-center justify-center rounded-full border-[1.5px]',
            isSelected ? 'border-on-fill bg-action-fill' : 'border-control-border bg-surface/80'
          )}
        >
          {isSelected && <Icon name='checkmark' size={16} color='onFill' />}
        </View>
      )}
    </Pressable>
  )
}
