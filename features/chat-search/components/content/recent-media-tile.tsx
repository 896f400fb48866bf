import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { TONES } from '@/constants/tones'
import { useThemeColors } from '@/context/theme-context'
import { MediaImage } from '@/features/media/components/media-image'
import { VideoBadge } from '@/features/media/components/video-badge'
import { useOpenFile } from '@/features/media/hooks/use-export-media'
import type { Media } from '@/features/media/schemas/media.schema'
import { getFileAppearance } from '@/features/media/utils/file-appearance'
import { getFileName } from '@/features/media/utils/file-name'
import { getMediaType } from '@/features/media/utils/media-type'
import { getPreviewVariant } from '@/features/media/utils/preview'

/** A square that opens a document at once, and calls `onView` for a photo or video. */
export function RecentMediaTile({ file, onView }: { file: Media; onView: (file: Media) => void }): ReactElement {
  const { t } = useTranslation('media')
  const colors = useThemeColors()
  const { openFile, progress } = useOpenFile(file)
  const type = getMediaType(file.mime)
  const variant = getPreviewVariant(file)
  const { icon, tone } = getFileAppearance(file)
  const { foreground, background } = TONES[tone]

  return (
    <Pressable
      aria-label={t('library.tileLabel', { type: t(`types.${type}`), fileName: getFileName(file) })}
      onPress={type === 'file' ? openFile : () => onView(file)}
      className='flex-1 items-center justify-center gap-1 overflow-hidden rounded-lg'
      style={{ backgroundColor: colors[background] }}
    >
      {variant === null ? (
        <>
          {progress === null ? <Icon name={icon} size={26} color={foreground} /> : <Spinner />}
          <Text variant='caption' color={foreground} numberOfLines={1} className='max-w-full px-1 font-semibold'>
            {getFileName(file)}
          </Text>
        </>
      ) : (
        <MediaImage source={file} variant={variant} style={StyleSheet.absoluteFill} />
      )}
      {type === 'video' && <VideoBadge source={file} />}
    </Pressable>
  )
}
