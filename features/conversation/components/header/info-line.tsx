import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import type { ColorToken } from '@/constants/colors'
import { getHitSlop } from '@/constants/layout'
import { useThemeColors } from '@/context/theme-context'

const HEIGHT_DP = 34

interface InfoLineProps {
  icon: IconName
  text: string
  color: ColorToken
  background: ColorToken
  trailing: ReactNode
  accessibilityHint?: string
  onPress: () => void
}

/** One pressable line under the chat's strip. */
export function InfoLine({
  icon,
  text,
  color,
  background,
  trailing,
  accessibilityHint,
  onPress
}: InfoLineProps): ReactElement {
  const colors = useThemeColors()

  return (
    <View className='border-b border-separator' style={{ backgroundColor: colors[background] }}>
      <Pressable
        accessibilityHint={accessibilityHint}
        hitSlop={getHitSlop(HEIGHT_DP)}
        onPress={() => onPress()}
        className='flex-row items-center gap-2 px-4'
        style={{ minHeight: HEIGHT_DP }}
      >
        <Icon name={icon} size={16} color={color} />
        <Text variant='label' color={color} numberOfLines={1} largeTextLineCount={2} className='flex-1 font-normal'>
          {text}
        </Text>
        {trailing}
      </Pressable>
    </View>
  )
}
