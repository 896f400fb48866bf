import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { createContext, type ReactElement, type ReactNode, useContext } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH_DP } from '@/constants/layout'
import { SHEET_SPRING } from '@/constants/motion'
import { useThemeColors } from '@/context/theme-context'

import { Overlay, OVERLAY_STYLES, Scrim } from './overlay'
import { Text } from './text'

const FULL_HEIGHT_SNAP_POINTS = ['100%']
const TOP_MARGIN_DP = 8
const MIN_BOTTOM_PADDING_DP = 16

export interface SheetProps {
  isOpen: boolean
  /** Called for a tap on the scrim, a downward swipe and Android's back button. */
  onClose: () => void
  title?: string
  /** Shown on the scrim, directly above the sheet. */
  accessory?: ReactNode
  /** Fills the screen and leaves scrolling to `children`, for virtualised lists. The default fits the content. */
  isFullHeight?: boolean
  children: ReactNode
}

// BottomSheet takes its handle as a component type and passes it no custom props.
const SheetHeaderContext = createContext<Pick<SheetProps, 'title' | 'accessory'>>({})

function SheetHeader(): ReactElement {
  const { title, accessory } = useContext(SheetHeaderContext)

  return (
    <>
      {accessory}
      <View testID='sheet-header' className='-mb-px rounded-t-3xl bg-surface-elevated px-4 py-2'>
        <View className='h-[5px] w-10 self-center rounded-full bg-control-border/30' />
        {title !== undefined && (
          <Text variant='title' role='heading' numberOfLines={2} className='pb-1 pt-4'>
            {title}
          </Text>
        )}
      </View>
    </>
  )
}

/** `children` are mounted only while the sheet is open, so their state starts fresh each time. */
export function Sheet({
  isOpen,
  onClose,
  title,
  accessory,
  isFullHeight = false,
  children
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets()
  const colors = useThemeColors()
  const { width: windowWidthDp } = useWindowDimensions()
  if (!isOpen) return null

  const marginHorizontal = Math.max(0, windowWidthDp - MAX_CONTENT_WIDTH_DP) / 2
  const paddingBottom = Math.max(insets.bottom, MIN_BOTTOM_PADDING_DP)

  return (
    <Overlay onClose={onClose}>
      <Scrim isDarker={accessory !== undefined} onPress={onClose} />
      <KeyboardAvoidingView behavior='padding' pointerEvents='box-none' style={{ flex: 1 }}>
        <View style={OVERLAY_STYLES.container}>
          <SheetHeaderContext value={{ title, accessory }}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={SHEET_SPRING}
              backgroundComponent={null}
              handleComponent={SheetHeader}
              enableContentPanningGesture={!isFullHeight}
              enableDynamicSizing={!isFullHeight}
              enableOverDrag={false}
              enablePanDownToClose
              snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
              style={{ marginHorizontal }}
              topInset={insets.top + TOP_MARGIN_DP}
              onClose={onClose}
            >
              {isFullHeight ? (
                <View className='flex-1 bg-surface-elevated' style={{ paddingBottom }}>
                  {children}
                </View>
              ) : (
                <BottomSheetScrollView
                  keyboardShouldPersistTaps='handled'
                  style={{ backgroundColor: colors.surfaceElevated }}
                  contentContainerStyle={{ paddingBottom }}
                >
                  {children}
                </BottomSheetScrollView>
              )}
            </BottomSheet>
          </SheetHeaderContext>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}
