import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { ColorToken } from '@/constants/colors'
import type { Tone } from '@/constants/tones'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Icon, type IconName } from './icon'
import { IconCircle } from './icon-circle'
import { Pressable } from './pressable'
import { Text } from './text'

export interface ListRowProps {
  title: string
  titleColor?: ColorToken
  subtitle?: ReactNode
  /** Shown in a tinted circle. */
  icon?: IconName
  iconTone?: Tone
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode
  value?: string
  /** Non-interactive content at the end, such as a tag. */
  trailing?: ReactNode
  /** A switch or button at the end. It is outside the row's touch target, so screen readers reach both. */
  control?: ReactNode
  hasChevron?: boolean
  /** Makes the row a radio button, with a check mark when true. */
  isSelected?: boolean
  onPress?: () => void
  className?: string
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  control,
  hasChevron = false,
  isSelected,
  onPress,
  className
}: ListRowProps): ReactElement {
  const contentClassName = mergeClassNames('min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2', className)
  const content = (
    <>
      {leading}
      {icon && <IconCircle icon={icon} tone={iconTone} />}
      <View className='flex-1 gap-0.5'>
        <Text variant='row' color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant='footnote' color='textMuted'>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {value !== undefined && (
        <Text variant='preview' color='textMuted' numberOfLines={1} largeTextLineCount={2} className='max-w-[45%]'>
          {value}
        </Text>
      )}
      {trailing}
      {isSelected && <Icon name='checkmark-circle' size={24} color='actionText' />}
      {hasChevron && <Icon name='chevron-forward' size={18} color='controlBorder' />}
    </>
  )

  return (
    <View className='flex-row items-center'>
      {onPress ? (
        <Pressable
          feedback='highlight'
          accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          onPress={() => onPress()}
          className={contentClassName}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {control ? <View className='max-w-[45%] pe-4'>{control}</View> : null}
    </View>
  )
}
