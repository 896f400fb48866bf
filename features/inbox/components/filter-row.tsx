import { LinearGradient } from 'expo-linear-gradient'
import { Children, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { I18nManager, View, type LayoutChangeEvent, type ScrollView } from 'react-native'

import { ChipRow } from '@/components/ui/chip-row'
import { Icon } from '@/components/ui/icon'
import { useThemeColors } from '@/context/theme-context'
import { useIsRtl } from '@/hooks/use-is-rtl'

/** The row's end padding, within which its last chip is in full view. */
const END_THRESHOLD_DP = 16
const FADE_STYLE = { width: 24 }

function ScrollHint(): ReactElement {
  const { surface } = useThemeColors()
  const startX = useIsRtl() ? 1 : 0

  return (
    <View testID='scroll-hint' className='pointer-events-none absolute inset-y-0 end-0 flex-row'>
      <LinearGradient
        colors={[`${surface}00`, surface]}
        start={{ x: startX, y: 0 }}
        end={{ x: 1 - startX, y: 0 }}
        style={FADE_STYLE}
      />
      <View className='justify-center bg-surface pe-1'>
        <Icon name='chevron-forward' size={16} color='textMuted' />
      </View>
    </View>
  )
}

interface FilterRowProps {
  /** The chip that is scrolled into view when the row mounts. */
  initialIndex: number
  children: ReactNode
}

/** A chip row with a chevron while chips lie beyond its end, because the edge can fall between two of them. */
export function FilterRow({ initialIndex, children }: FilterRowProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null)
  const [rowWidthDp, setRowWidthDp] = useState(0)
  const [contentWidthDp, setContentWidthDp] = useState(0)
  const [isAtEnd, setIsAtEnd] = useState(false)
  const [initialCenterDp, setInitialCenterDp] = useState<number | null>(null)
  const maxOffsetDp = contentWidthDp - rowWidthDp

  useEffect(() => {
    if (initialCenterDp === null || rowWidthDp === 0) return
    scrollRef.current?.scrollTo({ x: Math.max(0, initialCenterDp - rowWidthDp / 2), animated: false })
  }, [initialCenterDp, rowWidthDp])

  function measureInitialChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setInitialCenterDp(initialCenterDp ?? layout.x + layout.width / 2)
  }

  // The offset is measured from the left, which is the end of a right-to-left row.
  function handleScroll(offsetDp: number): void {
    setIsAtEnd((I18nManager.isRTL ? offsetDp : maxOffsetDp - Math.abs(offsetDp)) < END_THRESHOLD_DP)
  }

  return (
    <View onLayout={({ nativeEvent }) => setRowWidthDp(nativeEvent.layout.width)}>
      <ChipRow
        ref={scrollRef}
        onContentSizeChange={(widthDp) => setContentWidthDp(widthDp)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      >
        {Children.map(children, (chip, index) => (
          <View onLayout={index === initialIndex ? measureInitialChip : undefined}>{chip}</View>
        ))}
      </ChipRow>
      {maxOffsetDp >= END_THRESHOLD_DP && !isAtEnd && <ScrollHint />}
    </View>
  )
}
