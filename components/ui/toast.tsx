import { useFocusEffect } from '@react-navigation/native'
import { type ReactElement, useCallback } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { create } from 'zustand'

import { TAB_BAR_HEIGHT_DP } from '@/constants/layout'
import { mergeClassNames } from '@/lib/ui/class-names'

import { Pressable } from './pressable'
import { Text } from './text'

const MESSAGE_DURATION_MS = 4000
const ACTION_DURATION_MS = 7000
const READING_MS_PER_CHARACTER = 70
const MARGIN_DP = 12

interface ToastOptions {
  message: string
  action?: { label: string; onPress: () => void }
}

const useToastStore = create(() => ({ bottomBarHeightDp: TAB_BAR_HEIGHT_DP }))

/** Replaces the toast that is showing, if any. */
export function showToast(options: ToastOptions): void {
  const minDurationMs = options.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS
  const visibilityTime = Math.max(minDurationMs, options.message.length * READING_MS_PER_CHARACTER)
  Toast.show({ type: 'pill', props: options, visibilityTime })
  AccessibilityInfo.announceForAccessibility(options.message)
}

/** Keeps toasts above a bar of `bottomBarHeightDp`, excluding the safe area, while the calling screen is focused. */
export function useToastOffset(bottomBarHeightDp: number): void {
  useFocusEffect(
    useCallback(() => {
      useToastStore.setState({ bottomBarHeightDp })
      return () => useToastStore.setState({ bottomBarHeightDp: TAB_BAR_HEIGHT_DP })
    }, [bottomBarHeightDp])
  )
}

function ToastPill({ message, action }: ToastOptions): ReactElement {
  const insets = useSafeAreaInsets()
  const keyboardHeightDp = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const bottomBarHeightDp = useToastStore((state) => state.bottomBarHeightDp)

  return (
    <View
      className={mergeClassNames(
        'mx-4 min-h-12 max-w-[92%] flex-row items-center rounded-3xl bg-surface-inverse',
        !action && 'pointer-events-none'
      )}
      style={{ marginBottom: Math.max(insets.bottom, keyboardHeightDp) + bottomBarHeightDp + MARGIN_DP }}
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
  pill: ({ isVisible, props }: ToastConfigParams<ToastOptions>) => isVisible && <ToastPill {...props} />
}

/** Mounted once, after the navigator and its overlays. */
export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} type='pill' position='bottom' bottomOffset={0} avoidKeyboard={false} />
}
