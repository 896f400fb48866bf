import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { TONES } from '@/constants/tones'
import { useThemeColors } from '@/context/theme-context'

import type { MediaSource } from '../schemas/media.schema'
import { getFileAppearance } from '../utils/file-appearance'

/** A square in the colour of the file's format. It is decorative: the file name beside it has the extension. */
export function FileTypeBadge({ file }: { file: MediaSource }): ReactElement {
  const colors = useThemeColors()
  const { icon, tone, label } = getFileAppearance(file)
  const { foreground, background } = TONES[tone]

  return (
    <View
      aria-hidden
      className='h-14 w-14 items-center justify-center gap-0.5 rounded-xl px-1'
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={24} color={foreground} />
      {label !== '' && (
        <Text variant='tab' color={foreground} numberOfLines={1} allowFontScaling={false} className='font-bold'>
          {label}
        </Text>
      )}
    </View>
  )
}
