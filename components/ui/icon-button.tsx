import type { ReactElement } from 'react'

import type { ColorToken } from '@/constants/colors'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon, type IconName } from './icon'
import { Pressable, type PressableProps } from './pressable'

interface IconButtonProps extends Pick<PressableProps, 'isRepeatable'> {
  icon: IconName
  /** Read by screen readers. */
  label: string
  onPress: () => void
  color?: ColorToken
  iconSize?: number
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  iconSize = 24,
  isDisabled = false,
  isRepeatable,
  className
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        isDisabled && 'opacity-40',
        className
      )}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  )
}
