import type { ReactElement, Ref } from 'react'
import { StyleSheet, TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native'

import type { ColorToken } from '@/constants/colors'
import { MAX_FONT_SCALE } from '@/constants/typography'
import { useThemeColors } from '@/context/theme-context'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { mergeClassNames } from '@/lib/ui/class-names'

export interface TextInputProps extends NativeTextInputProps {
  color?: ColorToken
  placeholderColor?: ColorToken
  ref?: Ref<NativeTextInput>
}

/** The unframed input inside text fields, search fields and the composer. */
export function TextInput({
  color = 'text',
  placeholderColor = 'textMuted',
  className,
  style,
  ...props
}: TextInputProps): ReactElement {
  const colors = useThemeColors()
  const isRtl = useIsRtl()

  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors[placeholderColor]}
      // No line height: with one, iOS draws single-line text below the vertical centre.
      className={mergeClassNames('min-w-0 text-[16px]', className)}
      // Unlike Text, an input does not mirror its alignment in right-to-left layouts.
      style={StyleSheet.flatten([{ color: colors[color] }, isRtl && { textAlign: 'right' }, style])}
      {...props}
    />
  )
}
