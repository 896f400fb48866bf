import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useContext, useEffect, useId, useLayoutEffect, useState } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams, type ToastPosition } from 'react-native-toast-message'
import { create } from 'zustand'

import { MAX_CONTENT_WIDTH_DP } from '@/constants/layout'
import { SCRIM_DURATION_MS } from '@/constants/motion'
import { MIN_TOAST_DURATIONS_MS } from '@/constants/toast'

import { Pressable } from './pressable'
import { Text } from './text'

const READING_MS_PER_CHARACTER = 70
const ONE_LINE_HEIGHT_DP = 58
/** The toast appears in the enabled slot with the highest priority, and among those in the one enabled last. */
const SLOT_PRIORITIES = { app: 0, screen: 1, bar: 2, overlay: 3 }

const styles = StyleSheet.create({
  overlaySlot: { zIndex: 1, overflow: 'hidden', pointerEvents: 'box-none' }
})

interface ToastOptions {
  message: string
  action?: { label: string; onPress: () => void }
}

interface ToastState {
  toast: ToastOptions | null
  /** The latest toast's measured height, with its margins. */
  heightDp: number
  /** The enabled slots, in ascending priority. */
  slots: { id: string; priority: number }[]
}

const useToastStore = create<ToastState>(() => ({ toast: null, heightDp: ONE_LINE_HEIGHT_DP, slots: [] }))

/** Replaces the library's timer, which never hides a toast that is being touched when it fires. */
let expiryTimer: ReturnType<typeof setTimeout> | undefined

/** Replaces the toast that is showing, if any. */
export function showToast(options: ToastOptions): void {
  const minDurationMs = MIN_TOAST_DURATIONS_MS[options.action ? 'action' : 'message']
  const durationMs = Math.max(minDurationMs, options.message.length * READING_MS_PER_CHARACTER)
  clearTimeout(expiryTimer)
  expiryTimer = setTimeout(hideToast, durationMs)
  useToastStore.setState({ toast: options })
  AccessibilityInfo.announceForAccessibility(options.message)
}

function hideToast(): void {
  clearTimeout(expiryTimer)
  useToastStore.setState({ toast: null })
}

export function hideActionToast(): void {
  if (useToastStore.getState().toast?.action) hideToast()
}

function ToastCard({ message, action }: ToastOptions): ReactElement {
  return (
    <View
      className='w-full px-2 py-1.5'
      style={{ maxWidth: MAX_CONTENT_WIDTH_DP }}
      onLayout={({ nativeEvent }) => useToastStore.setState({ heightDp: nativeEvent.layout.height })}
    >
      <View
        testID='toast'
        className='flex-row items-center rounded-xl border border-control-border/50 bg-surface-inverse'
      >
        <Text variant='preview' color='onInverse' className='flex-1 px-4 py-3'>
          {message}
        </Text>
        {action && (
          <Pressable
            // Otherwise the library's swipe handler takes over a tap as soon as the finger moves by 2 dp.
            cancelable={false}
            className='min-h-11 max-w-[50%] justify-center pe-4 ps-2'
            onPress={() => {
              hideToast()
              action.onPress()
            }}
          >
            <Text variant='heading' color='onInverse'>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastOptions>) => isVisible && <ToastCard {...props} />
}

/** Slides `toast` in from its parent's edge at `position`, and hides it when it is swiped away. */
function ToastPresenter({ toast, position }: { toast: ToastOptions; position: ToastPosition }): ReactElement {
  useEffect(() => {
    Toast.show({ props: toast, autoHide: false, onHide: hideToast })
  }, [toast])

  return (
    <Toast config={TOAST_CONFIG} type='card' position={position} topOffset={0} bottomOffset={0} avoidKeyboard={false} />
  )
}

/** Registers a slot, and returns the toast and its height while that slot has to show it. Otherwise null and 0. */
function useToastSlot(priority: number, isEnabled: boolean): { toast: ToastOptions | null; heightDp: number } {
  const id = useId()
  const toast = useToastStore((state) => (state.slots.at(-1)?.id === id ? state.toast : null))
  const heightDp = useToastStore((state) => (toast ? state.heightDp : 0))

  useLayoutEffect(() => {
    if (!isEnabled) return
    useToastStore.setState(({ slots }) => ({
      slots: [...slots, { id, priority }].sort((first, second) => first.priority - second.priority)
    }))
    return () => useToastStore.setState(({ slots }) => ({ slots: slots.filter((slot) => slot.id !== id) }))
  }, [id, priority, isEnabled])

  return { toast, heightDp }
}

interface ToastSlotProps {
  priority: number
  isEnabled?: boolean
  /** Empty space under the toast. */
  bottomInsetDp?: number
}

/** Takes the toast's height in the layout, so that the toast lies over nothing. It closes gradually. */
function ToastSlot({ priority, isEnabled = true, bottomInsetDp = 0 }: ToastSlotProps): ReactElement {
  const { toast, heightDp } = useToastSlot(priority, isEnabled)
  const slotHeightDp = toast ? heightDp + bottomInsetDp : 0
  const closingStyle = useAnimatedStyle(() => ({
    minHeight: slotHeightDp > 0 ? slotHeightDp : withTiming(0, { duration: SCRIM_DURATION_MS })
  }))

  return (
    <Animated.View style={closingStyle}>
      {toast && (
        <View className='overflow-hidden' style={{ height: heightDp, marginBottom: bottomInsetDp }}>
          <ToastPresenter toast={toast} position='bottom' />
        </View>
      )}
    </Animated.View>
  )
}

/** A slot at the bottom of the window or of a tab, which stays above the home indicator and the keyboard. */
function BottomEdgeToastSlot(props: Omit<ToastSlotProps, 'bottomInsetDp'>): ReactElement {
  const insets = useSafeAreaInsets()
  const keyboardHeightDp = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const tabBarHeightDp = useContext(BottomTabBarHeightContext) ?? 0
  const bottomInsetDp = Math.max(0, Math.max(insets.bottom, keyboardHeightDp) - tabBarHeightDp)
  return <ToastSlot {...props} bottomInsetDp={bottomInsetDp} />
}

/** Follows the navigator, for a toast that no screen has a slot for. */
export function AppToastSlot(): ReactElement {
  useEffect(() => hideToast, [])
  return <BottomEdgeToastSlot priority={SLOT_PRIORITIES.app} />
}

/** Follows a screen's content. */
export function ScreenToastSlot(): ReactElement {
  return <BottomEdgeToastSlot priority={SLOT_PRIORITIES.screen} isEnabled={useIsFocused()} />
}

/** Precedes a screen's bottom bar, so that the toast shortens the content and the bar does not move. */
export function BarToastSlot(): ReactElement {
  return <ToastSlot priority={SLOT_PRIORITIES.bar} isEnabled={useIsFocused()} />
}

/** Follows an overlay's toolbar, which lies over a picture. */
export function ToolbarToastSlot(): ReactElement {
  return <ToastSlot priority={SLOT_PRIORITIES.overlay} />
}

/**
 * Precedes an overlay's content. That content leaves the top safe area empty, so the slot is drawn lower by that inset.
 * The slot never shrinks, because a tall sheet's options would move under the finger when the toast expires.
 */
export function OverlayToastSlot(): ReactElement {
  const insets = useSafeAreaInsets()
  const { toast, heightDp } = useToastSlot(SLOT_PRIORITIES.overlay, true)
  const [maxHeightDp, setMaxHeightDp] = useState(0)
  if (heightDp > maxHeightDp) setMaxHeightDp(heightDp)

  return (
    <View style={[styles.overlaySlot, { top: insets.top, height: maxHeightDp }]}>
      {toast && <ToastPresenter toast={toast} position='top' />}
    </View>
  )
}
