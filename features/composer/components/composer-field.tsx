import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { TextInput, type TextInputProps } from '@/components/ui/text-input'
import { getHitSlop } from '@/constants/layout'
import { useIsCompactHeight } from '@/hooks/use-is-compact-height'
import { replaceTabs } from '@/lib/text/text-direction'
import { mergeClassNames } from '@/lib/ui/class-names'

const MIN_HEIGHT_DP = 40

interface ComposerFieldProps extends TextInputProps {
  /** Shown inside the field, at its end. */
  accessory?: ReactNode
  onChangeText: (text: string) => void
}

/** The rounded input, which scrolls past five lines, or two at a compact height. `className` applies to its frame. */
export function ComposerField({ accessory, className, onChangeText, ...inputProps }: ComposerFieldProps): ReactElement {
  const isCompactHeight = useIsCompactHeight()

  return (
    <View className={mergeClassNames('me-2 flex-1 flex-row items-end rounded-[20px] bg-surface-muted', className)}>
      <TextInput
        multiline
        textAlignVertical='center'
        hitSlop={getHitSlop(MIN_HEIGHT_DP)}
        className={mergeClassNames('min-h-10 flex-1 px-3.5 py-2.5', isCompactHeight ? 'max-h-16' : 'max-h-32')}
        onChangeText={(text) => onChangeText(replaceTabs(text))}
        {...inputProps}
      />
      {accessory}
    </View>
  )
}
