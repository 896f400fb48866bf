import type { ReactElement, ReactNode, Ref } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

import { mergeClassNames } from '@/lib/ui/class-names'

interface ChipRowProps extends Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> {
  ref?: Ref<ScrollView>
  children: ReactNode
  className?: string
  contentClassName?: string
}

export function ChipRow({ children, className, contentClassName, ...scrollProps }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      {...scrollProps}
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
