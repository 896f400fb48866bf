import type { ReactElement, Ref } from 'react'
import { Pressable as NativePressable, type PressableProps as NativePressableProps, type View } from 'react-native'

import { mergeClassNames } from '@/lib/ui/class-names'
import { ignoreDoubleTap } from '@/lib/ui/double-tap'

const FEEDBACK_CLASSES = { opacity: 'active:opacity-60', highlight: 'active:bg-surface-muted' }

export interface PressableProps extends NativePressableProps {
  /** The pressed state: `opacity` suits controls and `highlight` suits full-width rows. */
  feedback?: keyof typeof FEEDBACK_CLASSES
  /** Accepts quick successive taps, for a control that steps through values. Otherwise a double tap presses once. */
  isRepeatable?: boolean
  ref?: Ref<View>
}

export function Pressable({
  feedback = 'opacity',
  isRepeatable,
  className,
  onPress,
  ...props
}: PressableProps): ReactElement {
  return (
    <NativePressable
      accessibilityRole='button'
      className={mergeClassNames(FEEDBACK_CLASSES[feedback], className)}
      onPress={onPress && ignoreDoubleTap(onPress, isRepeatable)}
      {...props}
    />
  )
}
