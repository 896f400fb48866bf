import type { ReactElement } from 'react'

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton'

export function FormSkeleton(): ReactElement {
  return (
    <Skeleton className='gap-6 p-4'>
      <SkeletonBlock className='h-32 w-64 self-center rounded-2xl' />
      <SkeletonBlock className='h-12 rounded-xl' />
      <SkeletonBlock className='h-12 rounded-xl' />
    </Skeleton>
  )
}
