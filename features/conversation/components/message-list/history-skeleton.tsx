import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'

export function HistorySkeleton(): ReactElement {
  return (
    <View className='flex-1 justify-end overflow-hidden'>
      <Skeleton className='gap-2 p-3'>
        <SkeletonBlock className='h-6 w-16 self-center rounded-full bg-bubble-incoming' />
        <SkeletonBlock className='h-[60px] w-2/3 rounded-2xl bg-bubble-incoming' />
        <SkeletonBlock className='h-10 w-1/2 self-end rounded-2xl bg-bubble-outgoing' />
        <SkeletonBlock className='h-10 w-2/5 rounded-2xl bg-bubble-incoming' />
        <SkeletonBlock className='h-20 w-3/4 self-end rounded-2xl bg-bubble-outgoing' />
        <SkeletonBlock className='h-[60px] w-3/5 rounded-2xl bg-bubble-incoming' />
      </Skeleton>
    </View>
  )
}
