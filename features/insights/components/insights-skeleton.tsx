import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'

export function InsightsSkeleton(): ReactElement {
  return (
    <View className='shrink overflow-hidden'>
      <Skeleton className='gap-2 px-4 py-2'>
        <View className='flex-row gap-2'>
          <SkeletonBlock className='h-[92px] flex-1 rounded-2xl' />
          <SkeletonBlock className='h-[92px] flex-1 rounded-2xl' />
        </View>
        <SkeletonBlock className='h-[164px] rounded-2xl' />
        <SkeletonBlock className='h-[164px] rounded-2xl' />
        <SkeletonBlock className='h-[164px] rounded-2xl' />
      </Skeleton>
    </View>
  )
}
