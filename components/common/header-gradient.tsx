import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { useThemeColors } from '@/context/theme-context'

/** Fills its parent, behind the siblings that follow it. */
export function HeaderGradient(): ReactElement {
  const colors = useThemeColors()
  return <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={StyleSheet.absoluteFill} />
}
