import { Portal, PortalProvider } from '@gorhom/portal'
import { NavigationContext } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useContext, useEffect, useId } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated'
import { create } from 'zustand'

import { MENU_DURATION_MS, SCRIM_DURATION_MS } from '@/constants/motion'
import { useAndroidBack } from '@/hooks/use-android-back'
import { mergeClassNames } from '@/lib/ui/class-names'
import { ignoreDoubleTap } from '@/lib/ui/double-tap'

import { OverlayToastSlot } from './toast'

/** For a container above the `Scrim`, which must receive the taps beside the container's children. */
export const OVERLAY_STYLES = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } })

/** The IDs of the mounted overlays, topmost last. */
const useOverlayIds = create<string[]>(() => [])

/** Draws every `Overlay` above `children`. Overlay content receives the contexts that are provided above this host. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayIds((ids) => ids.length > 0)

  return (
    <PortalProvider>
      <View className='flex-1' collapsable={false} aria-hidden={isCovered}>
        {children}
      </View>
    </PortalProvider>
  )
}

interface OverlayProps {
  /** Called for Android's back button, the screen reader's escape gesture and navigation to another screen. */
  onClose: () => void
  children: ReactNode
}

/**
 * A full-screen layer above the navigator, shown while mounted. It is a view and not a native modal, because iOS
 * cannot present a picker or a second modal while one is being dismissed.
 * `children` update one commit after their parent, so a text input must keep its state inside them.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const overlayId = useId()
  const isCovered = useOverlayIds((ids) => ids.slice(0, -1).includes(overlayId))
  const screenNavigation = useContext(NavigationContext)
  useAndroidBack(onClose)

  // A tap on a notification can open another screen, which the overlay would cover.
  useEffect(() => screenNavigation?.addListener('blur', () => onClose()), [screenNavigation, onClose])

  useEffect(() => {
    Keyboard.dismiss()
    useOverlayIds.setState((ids) => [...ids, overlayId], true)
    return () => useOverlayIds.setState((ids) => ids.filter((id) => id !== overlayId), true)
  }, [overlayId])

  return (
    <Portal>
      <Animated.View
        // The portal host renders an array without keys, so one overlay would inherit the state of another.
        key={overlayId}
        aria-hidden={isCovered}
        accessibilityViewIsModal={!isCovered}
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(MENU_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <OverlayToastSlot />
        {children}
      </Animated.View>
    </Portal>
  )
}

interface ScrimProps {
  onPress: () => void
  /** Sets a lifted copy of a row or bubble apart from the original behind it. */
  isDarker?: boolean
}

/** Dims what is behind an overlay. As the overlay's direct child, it also lies behind the toast. */
export function Scrim({ onPress, isDarker = false }: ScrimProps): ReactElement {
  const { t } = useTranslation()

  return (
    <Animated.View entering={FadeIn.duration(SCRIM_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <Pressable
        role='button'
        aria-label={t('actions.dismiss')}
        onPress={ignoreDoubleTap(() => onPress())}
        className={mergeClassNames('flex-1', isDarker ? 'bg-scrim/75' : 'bg-scrim/50')}
      />
    </Animated.View>
  )
}
