import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useHasElapsed } from '@/hooks/use-has-elapsed'

import { Spinner } from '../ui/spinner'

/** Most responses arrive sooner, and a cover on each of them would flicker. */
const DELAY_MS = 300

/** Covers outdated content with a spinner when its replacement is slow to load. */
export function DelayedSpinner(): ReactElement | null {
  const isVisible = useHasElapsed(DELAY_MS)

  if (!isVisible) return null
  return (
    <View className='pointer-events-none absolute inset-0 items-center bg-surface/70 pt-16'>
      <View className='rounded-full border border-separator bg-surface-elevated p-3'>
        <Spinner />
      </View>
    </View>
  )
}
