import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', gap: 16, pointerEvents: 'box-none' }
})

/** Centres `children` above its parent. Touches beside them reach the views below. */
export function CenteredLayer({ children }: { children: ReactNode }): ReactElement {
  return <View style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>
}
