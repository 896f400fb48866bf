import type { ReactElement } from 'react'

import type { ColorToken } from '@/constants/colors'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { Spinner } from './spinner'
import { Text } from './text'

interface ButtonAppearance {
  className: string
  color: ColorToken
}

const VARIANTS = {
  primary: { className: 'bg-action-fill', color: 'onFill' },
  secondary: { className: 'bg-surface-muted', color: 'text' },
  tonal: { className: 'bg-action-container', color: 'actionText' },
  danger: { className: 'bg-danger-fill', color: 'onFill' },
  ai: { className: 'bg-ai-fill', color: 'onFill' },
  onHeader: { className: 'rounded-full bg-on-header', color: 'headerStart' },
  onHeaderOutline: { className: 'rounded-full border-[1.5px] border-on-header/70', color: 'onHeader' }
} satisfies Record<string, ButtonAppearance>

const DISABLED_APPEARANCE: ButtonAppearance = { className: 'bg-surface-muted', color: 'controlBorder' }

const SIZE_CLASSES = { small: 'min-h-11 px-4', medium: 'min-h-12 px-6', large: 'min-h-14 px-6' }

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  size?: keyof typeof SIZE_CLASSES
  icon?: IconName
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isLoading = false,
  className
}: ButtonProps): ReactElement {
  const appearance = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant]

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 rounded-xl py-2',
        SIZE_CLASSES[size],
        appearance.className,
        className
      )}
    >
      {isLoading && <Spinner color={appearance.color} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={appearance.color} />}
      <Text
        variant={size === 'small' ? 'preview' : 'body'}
        color={appearance.color}
        className='shrink text-center font-semibold'
      >
        {label}
      </Text>
    </Pressable>
  )
}
