import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'

const TILE_COUNT = 15

export function GridSkeleton(): ReactElement {
  return (
    <View className='flex-1 overflow-hidden'>
      <Skeleton>
        <SkeletonBlock className='mx-4 my-3.5 h-4 w-28' />
        <View className='-mx-px flex-row flex-wrap'>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <View key={index} className='w-1/3 p-px'>
              <SkeletonBlock className='aspect-square rounded-none' />
            </View>
          ))}
        </View>
      </Skeleton>
    </View>
  )
}
