import type { ReactElement } from 'react'
import { Platform, Switch as NativeSwitch, View } from 'react-native'

import { useThemeColors } from '@/context/theme-context'
import { playHaptic } from '@/lib/ui/haptics'

import { Pressable } from './pressable'

interface SwitchProps {
  /** Read by screen readers. */
  label: string
  value: boolean
  onValueChange: (value: boolean) => void
}

/** The platform's switch is about 30 dp high, so a 44 dp target around it receives the touches. */
export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  const colors = useThemeColors()
  // Android's track is translucent, so its thumb provides the contrast.
  const thumbColor = Platform.select({ android: value ? colors.actionFill : colors.controlBorder })

  function toggleValue(): void {
    playHaptic('selection')
    onValueChange(!value)
  }

  return (
    <Pressable
      accessibilityRole='switch'
      aria-label={label}
      aria-checked={value}
      onPress={toggleValue}
      className='min-h-11 justify-center'
    >
      <View aria-hidden className='pointer-events-none'>
        <NativeSwitch
          value={value}
          trackColor={{ false: colors.controlBorder, true: colors.actionFill }}
          ios_backgroundColor={colors.controlBorder}
          thumbColor={thumbColor}
        />
      </View>
    </Pressable>
  )
}
