import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'

function CardSkeleton({ contentClassName }: { contentClassName: string }): ReactElement {
  return (
    <View className='grow gap-3 rounded-2xl bg-surface-elevated p-4'>
      <SkeletonBlock className='h-4 w-24' />
      <SkeletonBlock className={contentClassName} />
    </View>
  )
}

export function InsightsSkeleton(): ReactElement {
  return (
    <View className='shrink overflow-hidden'>
      <Skeleton className='gap-2 px-4 py-2'>
        <View className='flex-row gap-2'>
          <CardSkeleton contentClassName='h-8 w-16' />
          <CardSkeleton contentClassName='h-8 w-16' />
        </View>
        <CardSkeleton contentClassName='h-[92px]' />
        <CardSkeleton contentClassName='h-[92px]' />
        <CardSkeleton contentClassName='h-[92px]' />
      </Skeleton>
    </View>
  )
}
