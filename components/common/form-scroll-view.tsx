import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { mergeClassNames } from '@/lib/ui/class-names'

import { Separator } from '../ui/separator'
import { BarToastSlot } from '../ui/toast'

/** Leaves room under the focused input for two lines of error text. */
const FOCUSED_INPUT_MARGIN_DP = 72

interface FormScrollViewProps {
  /** Fixed at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode
  /** Styles the content; the default is a 16 gutter and gap. */
  className?: string
  children: ReactNode
}

/** Scrolls the focused input clear of the keyboard. */
export function FormScrollView({ footer, className, children }: FormScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets()
  const [footerHeightDp, setFooterHeightDp] = useState(0)

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeightDp + FOCUSED_INPUT_MARGIN_DP}
        keyboardShouldPersistTaps='handled'
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View className={mergeClassNames('gap-4 p-4', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className='bg-surface' style={{ paddingBottom: insets.bottom }}>
            <Separator />
            <View onLayout={(event) => setFooterHeightDp(event.nativeEvent.layout.height)}>
              <BarToastSlot />
              <View className='px-4 py-3'>{footer}</View>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}
