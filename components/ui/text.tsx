import { cva, type VariantProps } from 'class-variance-authority'
import type { ReactElement } from 'react'
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native'

import type { ColorToken } from '@/constants/colors'
import { MAX_FONT_SCALE } from '@/constants/typography'
import { useThemeColors } from '@/context/theme-context'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { isolateHandle } from '@/i18n/bidi'
import { replaceTabs } from '@/lib/text/text-direction'
import { mergeClassNames } from '@/lib/ui/class-names'

const TABULAR_DIGITS_STYLE: TextStyle = { fontVariant: ['tabular-nums'] }

// React Native aligns `text-left` to the start edge, so it is mirrored in right-to-left layouts.
const getTextClasses = cva('text-left', {
  variants: {
    variant: {
      display: 'text-display font-bold',
      title: 'text-title font-semibold',
      row: 'text-row font-medium',
      body: 'text-body font-normal',
      heading: 'text-preview font-semibold',
      preview: 'text-preview font-normal',
      footnote: 'text-footnote font-normal',
      label: 'text-label font-medium',
      caption: 'text-caption font-medium',
      tab: 'text-tab font-medium'
    }
  }
})

function prepareText(text: string, isRtl: boolean): string {
  return replaceTabs(isRtl ? isolateHandle(text) : text)
}

export interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  color?: ColorToken
  /** Gives every digit the same width, so a running timer does not shift. */
  hasTabularDigits?: boolean
}

export function Text({
  variant = 'body',
  color = 'text',
  hasTabularDigits = false,
  className,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors()
  const isRtl = useIsRtl()

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(getTextClasses({ variant }), className)}
      // Flattened, because NativeWind appends classes to a style array in place and a memoised array would keep them.
      style={StyleSheet.flatten([{ color: colors[color] }, hasTabularDigits && TABULAR_DIGITS_STYLE, style])}
      {...props}
    >
      {typeof children === 'string' ? prepareText(children, isRtl) : children}
    </NativeText>
  )
}

interface TextSpanProps extends NativeTextProps {
  color?: ColorToken
}

/** A run inside a `Text`; it inherits every style that it does not set. */
export function TextSpan({ color, style, ...props }: TextSpanProps): ReactElement {
  const colors = useThemeColors()
  return <NativeText style={StyleSheet.flatten([color && { color: colors[color] }, style])} {...props} />
}
