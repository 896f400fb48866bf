import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Pressable } from '@/components/ui/pressable'
import { Separator } from '@/components/ui/separator'
import { Text } from '@/components/ui/text'
import { playHaptic } from '@/lib/ui/haptics'

import { SEARCH_TABS, type SearchTab } from '../utils/result-items'

interface SearchTabsProps {
  selectedTab: SearchTab
  onSelect: (tab: SearchTab) => void
}

export function SearchTabs({ selectedTab, onSelect }: SearchTabsProps): ReactElement {
  const { t } = useTranslation('search')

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
        {SEARCH_TABS.map((tab) => (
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
              {t(`tabs.${tab}`)}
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
