import type { ReactElement } from 'react'
import { View } from 'react-native'

import { HeaderGradient } from '@/components/common/header-gradient'
import type { ColorScheme, ThemeMode } from '@/constants/colors'
import { ThemeScope } from '@/context/theme-context'

function MiniatureChat({ colorScheme }: { colorScheme: ColorScheme }): ReactElement {
  return (
    <ThemeScope colorScheme={colorScheme}>
      <View className='h-4'>
        <HeaderGradient />
      </View>
      <View className='flex-1 justify-center gap-1.5 bg-chat-background px-2'>
        <View className='h-3.5 w-3/5 rounded-full bg-bubble-incoming' />
        <View className='h-3.5 w-3/5 self-end rounded-full bg-quote-outgoing' />
      </View>
    </ThemeScope>
  )
}

/** A miniature chat in the theme's colours; `system` is half light and half dark. */
export function ThemePreview({ mode }: { mode: ThemeMode }): ReactElement {
  return (
    <View className='h-[70px] overflow-hidden rounded-xl border border-separator'>
      <MiniatureChat colorScheme={mode === 'dark' ? 'dark' : 'light'} />
      {mode === 'system' && (
        <View className='absolute inset-y-0 end-0 w-1/2 items-end overflow-hidden'>
          <View className='h-full w-[200%]'>
            <MiniatureChat colorScheme='dark' />
          </View>
        </View>
      )}
    </View>
  )
}
