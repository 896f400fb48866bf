import { useState } from 'react'
import type { AccessibilityActionEvent } from 'react-native'
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler'

import { useIsRtl } from '@/hooks/use-is-rtl'

import { clampColumnIndex, getNearestColumnIndex, type Plot } from '../utils/chart-scale'

const DRAG_THRESHOLD_DP = 8

interface ColumnSelection {
  selectedIndex: number | null
  gesture: ComposedGesture
  handleAccessibilityAction: (event: AccessibilityActionEvent) => void
}

/** Selects a column by a tap, a horizontal drag, or a screen reader's increment and decrement actions. */
export function useColumnSelection(plot: Plot): ColumnSelection {
  const isRtl = useIsRtl()
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)

  function selectColumn({ x }: { x: number }): void {
    setSelectedIndex(getNearestColumnIndex(plot, isRtl ? plot.widthDp - x : x))
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'increment' ? 1 : -1
    setSelectedIndex(selectedIndex === null ? 0 : clampColumnIndex(plot, selectedIndex + offset))
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(selectColumn)
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_DP, DRAG_THRESHOLD_DP])
    .failOffsetY([-DRAG_THRESHOLD_DP, DRAG_THRESHOLD_DP])
    .onUpdate(selectColumn)

  return { selectedIndex, gesture: Gesture.Race(drag, tap), handleAccessibilityAction }
}
