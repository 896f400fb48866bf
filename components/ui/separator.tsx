import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { mergeClassNames } from '@/lib/ui/class-names'

/** A hairline. Inset it with an `ms-*` class. */
export function Separator({ className }: { className?: string }): ReactElement {
  return <View className={mergeClassNames('bg-separator', className)} style={{ height: StyleSheet.hairlineWidth }} />
}

/** The grey gap between two groups of rows. */
export function GroupGap(): ReactElement {
  return <View className='h-2 bg-surface-grouped' />
}
