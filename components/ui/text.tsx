import type { ReactElement } from 'react'
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
  useWindowDimensions
} from 'react-native'

import type { ColorToken } from '@/constants/colors'
import { FONT_SIZES, LARGE_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography'
import { useThemeColors } from '@/context/theme-context'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { isolateNumbers } from '@/i18n/bidi'
import { replaceTabs } from '@/lib/text/text-direction'
import { mergeClassNames } from '@/lib/ui/class-names'

const TABULAR_DIGITS_STYLE: TextStyle = { fontVariant: ['tabular-nums'] }

const VARIANTS = {
  display: { className: 'text-display font-bold', size: FONT_SIZES.display },
  title: { className: 'text-title font-semibold', size: FONT_SIZES.title },
  row: { className: 'text-row font-medium', size: FONT_SIZES.row },
  body: { className: 'text-body font-normal', size: FONT_SIZES.body },
  heading: { className: 'text-preview font-semibold', size: FONT_SIZES.preview },
  preview: { className: 'text-preview font-normal', size: FONT_SIZES.preview },
  footnote: { className: 'text-footnote font-normal', size: FONT_SIZES.footnote },
  label: { className: 'text-label font-medium', size: FONT_SIZES.label },
  caption: { className: 'text-caption font-medium', size: FONT_SIZES.caption },
  tab: { className: 'text-tab font-medium', size: FONT_SIZES.tab }
}

type TextVariant = keyof typeof VARIANTS

function getScaledSize(variant: TextVariant, scale: number): TextStyle {
  const { fontSize, lineHeight } = VARIANTS[variant].size
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale }
}

function prepareText(text: string, isRtl: boolean): string {
  return replaceTabs(isolateNumbers(text, isRtl))
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorToken
  /** Gives every digit the same width, so a running timer does not shift. */
  hasTabularDigits?: boolean
  maxFontSizeMultiplier?: number
  /** Replaces `numberOfLines` above `LARGE_FONT_SCALE`. */
  largeTextLineCount?: number
}

export function Text({
  variant = 'body',
  color = 'text',
  hasTabularDigits = false,
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  numberOfLines,
  largeTextLineCount = numberOfLines,
  className,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors()
  const isRtl = useIsRtl()
  const { fontScale } = useWindowDimensions()
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height, so above it both are set here.
  const isScaledManually = Platform.OS === 'android' && allowFontScaling && fontScale > maxFontSizeMultiplier

  return (
    <NativeText
      allowFontScaling={allowFontScaling && !isScaledManually}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={fontScale > LARGE_FONT_SCALE ? largeTextLineCount : numberOfLines}
      // React Native aligns `text-left` to the start edge, so it is mirrored in right-to-left layouts.
      className={mergeClassNames('text-left', VARIANTS[variant].className, className)}
      // Flattened, because NativeWind appends classes to a style array in place and a memoised array would keep them.
      style={StyleSheet.flatten([
        { color: colors[color] },
        hasTabularDigits && TABULAR_DIGITS_STYLE,
        isScaledManually && getScaledSize(variant, maxFontSizeMultiplier),
        style
      ])}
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
