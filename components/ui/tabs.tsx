import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { playHaptic } from '@/lib/ui/haptics'

import { Pressable } from './pressable'
import { Separator } from './separator'
import { Text } from './text'

interface TabsProps<Tab> {
  tabs: readonly Tab[]
  selectedTab: Tab
  getLabel: (tab: Tab) => string
  onSelect: (tab: Tab) => void
}

/** Underlined tabs below a header. They scroll if their labels do not fit. */
export function Tabs<Tab extends string>({ tabs, selectedTab, getLabel, onSelect }: TabsProps<Tab>): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        role='tablist'
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps='always'
        contentContainerClassName='grow'
      >
        {tabs.map((tab) => (
          <Pressable
            key={tab}
            feedback='highlight'
            accessibilityRole='tab'
            aria-selected={tab === selectedTab}
            onPress={() => {
              playHaptic('selection')
              onSelect(tab)
            }}
            className='min-h-11 min-w-[72px] grow items-center justify-center px-2'
          >
            <Text variant='preview' color={tab === selectedTab ? 'actionText' : 'textMuted'} className='font-medium'>
              {getLabel(tab)}
            </Text>
            {tab === selectedTab && (
              <View className='absolute inset-x-4 bottom-0 h-[3px] rounded-full bg-action-fill' />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <Separator />
    </View>
  )
}
