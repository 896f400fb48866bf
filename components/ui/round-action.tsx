import type { ReactElement } from 'react'

import type { Tone } from '@/constants/tones'
import { LIMITED_FONT_SCALE } from '@/constants/typography'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { IconName } from './icon'
import { IconCircle } from './icon-circle'
import { Pressable } from './pressable'
import { Text } from './text'

export interface RoundActionProps {
  icon: IconName
  label: string
  onPress: () => void
  tone?: Tone
  isLoading?: boolean
  className?: string
}

/** A tinted circle above a label; a quarter of its parent wide, so a wrapping row forms four columns. */
export function RoundAction({
  icon,
  label,
  onPress,
  tone,
  isLoading = false,
  className
}: RoundActionProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={mergeClassNames('w-1/4 items-center gap-1.5 px-1 py-2', isLoading && 'opacity-40', className)}
    >
      <IconCircle icon={icon} tone={tone} size={56} iconSize={26} />
      <Text variant='caption' maxFontSizeMultiplier={LIMITED_FONT_SCALE} className='text-center'>
        {label}
      </Text>
    </Pressable>
  )
}
