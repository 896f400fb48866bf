import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'
import { AccessibilityInfo, useWindowDimensions, View, type ViewProps } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams, type ToastPosition } from 'react-native-toast-message'
import { create } from 'zustand'

import { MAX_CONTENT_WIDTH_DP, TAB_BAR_HEIGHT_DP } from '@/constants/layout'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { useListPaneWidthDp } from '@/hooks/use-list-pane-width'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Pressable } from './pressable'
import { Text } from './text'

const MESSAGE_DURATION_MS = 4000
const ACTION_DURATION_MS = 7000
const READING_MS_PER_CHARACTER = 70
const MARGIN_DP = 12
const MAX_PANE_FRACTION = 0.92

interface ToastOptions {
  message: string
  action?: { label: string; onPress: () => void }
}

interface ToastState {
  /** 0 while no toast is showing. */
  heightDp: number
  hasAction: boolean
  bottomBarHeightDp: number
  topRequestCount: number
}

const useToastStore = create<ToastState>(() => ({
  heightDp: 0,
  hasAction: false,
  bottomBarHeightDp: TAB_BAR_HEIGHT_DP,
  topRequestCount: 0
}))

function selectPosition({ topRequestCount }: ToastState): ToastPosition {
  return topRequestCount > 0 ? 'top' : 'bottom'
}

function selectCoveredHeightDp(state: ToastState): number {
  return state.heightDp > 0 && selectPosition(state) === 'bottom' ? state.heightDp + MARGIN_DP : 0
}

function presentToast(options: ToastOptions): void {
  const minDurationMs = options.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS
  const visibilityTime = Math.max(minDurationMs, options.message.length * READING_MS_PER_CHARACTER)
  Toast.show({ type: 'pill', props: options, visibilityTime, position: selectPosition(useToastStore.getState()) })
}

/** Replaces the toast that is showing, if any. */
export function showToast(options: ToastOptions): void {
  useToastStore.setState({ hasAction: options.action !== undefined })
  presentToast(options)
  AccessibilityInfo.announceForAccessibility(options.message)
}

export function hideActionToast(): void {
  if (useToastStore.getState().hasAction) Toast.hide()
}

/** Moves toasts to the top of the screen while the caller is mounted, clear of a sheet's or a dialog's controls. */
export function useTopToastPosition(): void {
  useEffect(() => {
    useToastStore.setState((state) => ({ topRequestCount: state.topRequestCount + 1 }))
    return () => useToastStore.setState((state) => ({ topRequestCount: state.topRequestCount - 1 }))
  }, [])
}

/** Keeps toasts above a bar of `bottomBarHeightDp`, excluding the safe area, while the calling screen is focused. */
export function useToastOffset(bottomBarHeightDp: number): void {
  const isFocused = useIsFocused()
  useEffect(() => {
    if (!isFocused) return
    useToastStore.setState({ bottomBarHeightDp })
    return () => useToastStore.setState({ bottomBarHeightDp: TAB_BAR_HEIGHT_DP })
  }, [isFocused, bottomBarHeightDp])
}

/** A screen's bottom bar, above which toasts appear. It excludes the safe area. */
export function ToastAnchor(props: ViewProps): ReactElement {
  const [heightDp, setHeightDp] = useState(0)
  useToastOffset(heightDp)
  return <View {...props} onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height)} />
}

/** Returns how far the current toast reaches above the bottom bar; 0 if no toast is there. */
export function useToastCoveredHeightDp(): number {
  return useToastStore(selectCoveredHeightDp)
}

/** Ends scrolling content, so that its last control can scroll clear of a toast. */
export function ToastSpacer(): ReactElement | null {
  const coveredHeightDp = useToastCoveredHeightDp()
  // On a screen without a bottom bar, the toast still leaves room for the tab bar.
  return coveredHeightDp > 0 ? <View style={{ height: coveredHeightDp + TAB_BAR_HEIGHT_DP }} /> : null
}

function ToastPill({ message, action, position }: ToastOptions & { position: ToastPosition }): ReactElement {
  const insets = useSafeAreaInsets()
  const keyboardHeightDp = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const bottomBarHeightDp = useToastStore((state) => state.bottomBarHeightDp)
  const expectedPosition = useToastStore(selectPosition)
  const listPaneWidthDp = useListPaneWidthDp()
  const paneWidthDp = useWindowDimensions().width - listPaneWidthDp
  const maxWidth = Math.min(MAX_CONTENT_WIDTH_DP, paneWidthDp * MAX_PANE_FRACTION)
  // The library centres a toast in the window; this centres it in the pane beside the list.
  const translateX = (useIsRtl() ? -listPaneWidthDp : listPaneWidthDp) / 2

  // The library reads the position only when a toast is shown.
  useEffect(() => {
    if (position !== expectedPosition) presentToast({ message, action })
  }, [action, expectedPosition, message, position])
  useEffect(() => () => useToastStore.setState({ heightDp: 0 }), [])

  return (
    <View
      onLayout={({ nativeEvent }) => useToastStore.setState({ heightDp: nativeEvent.layout.height })}
      className={mergeClassNames(
        'mx-4 min-h-12 flex-row items-center rounded-3xl bg-surface-inverse',
        !action && 'pointer-events-none'
      )}
      style={[
        { maxWidth, transform: [{ translateX }] },
        position === 'top'
          ? { marginTop: insets.top + MARGIN_DP }
          : { marginBottom: Math.max(insets.bottom, keyboardHeightDp) + bottomBarHeightDp + MARGIN_DP }
      ]}
    >
      <Text variant='preview' color='onInverse' className='shrink px-5 py-3'>
        {message}
      </Text>
      {action && (
        <Pressable
          className='min-h-12 justify-center pe-5 ps-3'
          onPress={() => {
            Toast.hide()
            action.onPress()
          }}
        >
          <Text variant='heading' color='onInverse'>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  pill: ({ isVisible, position, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastPill {...props} position={position} />
}

/** Mounted once, after the navigator and its overlays. */
export function ToastHost(): ReactElement {
  return (
    <Toast config={TOAST_CONFIG} type='pill' position='bottom' topOffset={0} bottomOffset={0} avoidKeyboard={false} />
  )
}
