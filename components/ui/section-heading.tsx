import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { ColorToken } from '@/constants/colors'
import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Text } from './text'

interface SectionHeadingProps {
  title: string
  count?: number
  color?: ColorToken
  /** Shown at the end, such as a "See all" button. */
  action?: ReactNode
  className?: string
}

/** A heading on the same surface as its rows: "Due today 2". */
export function SectionHeading({ title, count, color, action, className }: SectionHeadingProps): ReactElement {
  const { formatNumber } = useFormatter()

  return (
    <View className={mergeClassNames('min-h-11 flex-row items-center gap-1.5 bg-surface px-4', className)}>
      <Text variant='heading' color={color} role='heading' className='shrink'>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant='preview' color='textMuted'>
          {formatNumber(count)}
        </Text>
      )}
      <View className='grow items-end'>{action}</View>
    </View>
  )
}

interface GroupLabelProps {
  title: string
  className?: string
}

/** A small heading on a grey band, for settings groups and sticky letters, days and months. */
export function GroupLabel({ title, className }: GroupLabelProps): ReactElement {
  return (
    <View className={mergeClassNames('bg-surface-grouped px-4 py-1.5', className)}>
      <Text variant='label' color='textMuted' role='heading'>
        {title}
      </Text>
    </View>
  )
}
