import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'

import { useWideContentWidth } from '../hooks/use-wide-content-width'
import { BubbleCaption } from './bubble-caption'
import type { MessageContentProps } from './message-content-props'

interface TitledContentProps extends MessageContentProps {
  icon: IconName
  title: string
  children: ReactNode
}

/** The rows of an order or a form, between a title and the message's caption. */
export function TitledContent({ icon, title, children, ...contentProps }: TitledContentProps): ReactElement {
  const width = useWideContentWidth()
  return (
    <View style={{ minWidth: width }}>
      <View className='gap-1 px-3 pt-2.5'>
        <View className='mb-1 flex-row items-center gap-2.5'>
          <IconCircle icon={icon} />
          <Text className='shrink font-semibold'>{title}</Text>
        </View>
        {children}
      </View>
      <BubbleCaption {...contentProps} />
    </View>
  )
}
