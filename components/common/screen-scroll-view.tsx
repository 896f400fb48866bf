import type { ReactElement } from 'react'
import { ScrollView, type ScrollViewProps, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Scrolling content that ends clear of the home indicator. `className` styles the content. */
export function ScreenScrollView({ className, children, ...props }: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets()

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }} {...props}>
      <View className={className}>{children}</View>
    </ScrollView>
  )
}
