import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { mergeClassNames } from '@/lib/ui/class-names'

export function SelectionMark({ isSelected, className }: { isSelected: boolean; className?: string }): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'h-6 w-6 items-center justify-center rounded-full border-[1.5px]',
        isSelected ? 'border-on-fill bg-action-fill' : 'border-control-border bg-surface/80',
        className
      )}
    >
      {isSelected && <Icon name='checkmark' size={16} color='onFill' />}
    </View>
  )
}
