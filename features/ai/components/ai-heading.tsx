import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

export function AiHeading({ title }: { title: string }): ReactElement {
  return (
    <View className='flex-row items-center gap-1.5'>
      <Icon name='sparkles' size={14} color='aiText' />
      <Text variant='label' color='aiText' role='heading' className='shrink'>
        {title}
      </Text>
    </View>
  )
}
