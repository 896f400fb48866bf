import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'

export function PlaySymbol(): ReactElement {
  return (
    <View className='h-14 w-14 items-center justify-center rounded-full border border-on-fill/70 bg-scrim/60'>
      <Icon name='play' size={26} color='onFill' />
    </View>
  )
}
