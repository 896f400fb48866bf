import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/ui/class-names'

import { CARD_CLASSES } from './content-props'

interface NoticeCardProps {
  icon: IconName
  message: string
  direction: 'in' | 'out'
  action?: ReactNode
  metadata?: ReactNode
}

/** Replaces a bubble's file when it cannot be displayed. */
export function NoticeCard({ icon, message, direction, action, metadata }: NoticeCardProps): ReactElement {
  return (
    <>
      <View
        className={mergeClassNames('min-h-12 flex-row items-center gap-2 rounded-xl px-3', CARD_CLASSES[direction])}
      >
        <Icon name={icon} size={18} color='bubbleMetadata' />
        <Text variant='footnote' color='bubbleMetadata' className='shrink py-2'>
          {message}
        </Text>
        {action}
      </View>
      {metadata ? <View className='items-end px-2 py-1'>{metadata}</View> : null}
    </>
  )
}
