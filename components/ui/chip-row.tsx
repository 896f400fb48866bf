import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { mergeClassNames } from '@/lib/ui/class-names'

interface ChipRowProps {
  children: ReactNode
  className?: string
  contentClassName?: string
}

export function ChipRow({ children, className, contentClassName }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='always'
      className={className}
      // A ScrollView grows and shrinks by default; this one is exactly as high as its chips.
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName={mergeClassNames('grow items-center gap-2 px-4 py-2', contentClassName)}
    >
      {children}
    </ScrollView>
  )
}
