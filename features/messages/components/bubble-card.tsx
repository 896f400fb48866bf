import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/lib/ui/class-names'

import { BubbleCaption } from './bubble-caption'
import type { MessageContentProps } from './message-content-props'

interface BubbleCardProps extends MessageContentProps {
  icon: IconName
  title: string
  subtitle: string | null
  action: { icon: IconName; label: string; onPress: () => void } | null
}

/** The tinted row of a location or contact message. */
export function BubbleCard({ icon, title, subtitle, action, ...contentProps }: BubbleCardProps): ReactElement {
  const { message, onLongPress } = contentProps
  return (
    <>
      <Pressable
        disabled={action === null}
        accessibilityHint={action?.label}
        onPress={action?.onPress}
        onLongPress={onLongPress}
        className={mergeClassNames(
          'mx-1 mt-1 min-w-56 flex-row items-center gap-2.5 rounded-xl py-2.5 pe-3 ps-2',
          message.direction === 'out' ? 'bg-quote-outgoing' : 'bg-quote-incoming'
        )}
      >
        <IconCircle icon={icon} tone='actionFill' size={40} />
        <View className='shrink grow'>
          <Text variant='preview' numberOfLines={2} className='font-medium'>
            {title}
          </Text>
          {subtitle !== null && (
            <Text variant='label' color='bubbleMetadata' className='font-normal'>
              {subtitle}
            </Text>
          )}
        </View>
        {action && <Icon name={action.icon} size={20} color='bubbleLink' />}
      </Pressable>
      <BubbleCaption {...contentProps} />
    </>
  )
}
