import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native'

import { Text } from '@/components/ui/text'
import { INDEX_LETTERS } from '@/features/contacts/utils/contact-order'
import { playHaptic } from '@/lib/ui/haptics'

const MAX_LETTER_HEIGHT_DP = 16
const MIN_LETTER_HEIGHT_DP = 11
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** The A–Z strip. Its letters are too small to tap apart, so it is one control that follows the finger. */
export function LetterIndex({ onSelect }: { onSelect: (letter: string) => void }): ReactElement {
  const { t } = useTranslation('contact-directory')
  const [letterHeightDp, setLetterHeightDp] = useState(MAX_LETTER_HEIGHT_DP)
  const [selectedIndex, setSelectedIndex] = useState(0)
  const [isDragging, setIsDragging] = useState(false)
  const topPageYRef = useRef(0)

  function selectIndex(index: number): void {
    const letter = INDEX_LETTERS[index]
    if (letter === undefined) return
    setSelectedIndex(index)
    playHaptic('selection')
    onSelect(letter)
  }

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    // On Android, the `locationY` of a move is relative to whichever view is under the finger.
    topPageYRef.current = nativeEvent.pageY - nativeEvent.locationY
    setIsDragging(true)
    selectIndex(Math.floor(nativeEvent.locationY / letterHeightDp))
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.pageY - topPageYRef.current) / letterHeightDp)
    if (index !== selectedIndex) selectIndex(index)
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    selectIndex(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
  }

  return (
    <View className='absolute inset-y-2 end-0 justify-center'>
      {isDragging && (
        <View aria-hidden className='absolute end-20 h-16 w-16 items-center justify-center rounded-full bg-action-fill'>
          <Text variant='display' color='onFill' allowFontScaling={false}>
            {INDEX_LETTERS[selectedIndex]}
          </Text>
        </View>
      )}
      <View
        accessible
        accessibilityRole='adjustable'
        aria-label={t('letterIndex')}
        aria-valuenow={selectedIndex}
        aria-valuetext={INDEX_LETTERS[selectedIndex]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setLetterHeightDp(event.nativeEvent.layout.height / INDEX_LETTERS.length)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderMove={continueDrag}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        className='h-full w-11 select-none ps-5'
        style={{ maxHeight: MAX_LETTER_HEIGHT_DP * INDEX_LETTERS.length }}
      >
        {INDEX_LETTERS.map((letter, index) => (
          <View key={letter} className='pointer-events-none flex-1 items-center justify-center'>
            <Text variant='tab' color='actionText' allowFontScaling={false} className='font-semibold'>
              {letterHeightDp < MIN_LETTER_HEIGHT_DP && index % 2 === 1 ? '·' : letter}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}
