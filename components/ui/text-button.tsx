import type { ReactElement } from 'react'

import type { ColorToken } from '@/constants/colors'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { Spinner } from './spinner'
import { Text } from './text'

interface TextButtonProps {
  label: string
  onPress: () => void
  accessibilityLabel?: string
  icon?: IconName
  color?: ColorToken
  isDisabled?: boolean
  isLoading?: boolean
  className?: string
}

/** An action without a container, such as "See all" in a heading or "Save" in the header. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  icon,
  color = 'actionText',
  isDisabled = false,
  isLoading = false,
  className
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5',
        isDisabled && 'opacity-50',
        className
      )}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={16} color={color} />}
      <Text variant='preview' color={color} className='shrink text-center font-medium'>
        {label}
      </Text>
    </Pressable>
  )
}
