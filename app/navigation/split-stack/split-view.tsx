import type { Route } from '@react-navigation/native'
import { NativeStackView } from '@react-navigation/native-stack'
import type { ComponentProps, ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { getListPaneWidthDp, MIN_SPLIT_WIDTH_DP } from '@/constants/layout'
import { AdjacentChatIdContext, PaneWidthContext } from '@/context/pane-context'

import { EmptyPane } from './empty-pane'
import { ListPane } from './list-pane'

function getTopChatId(routes: Route<string>[]): string | null {
  const params = routes.findLast(({ name }) => name === 'Chat')?.params ?? {}
  return 'chatId' in params ? String(params.chatId) : null
}

function renderEmptyPane(): ReactElement {
  return <EmptyPane />
}

/**
 * In a wide window the Tabs route is drawn in the list pane, and an empty state takes its position in the stack. The
 * stack has the same parent in both layouts, so rotating or folding remounts none of the screens above the tabs.
 */
export function SplitView({ descriptors, ...stackProps }: ComponentProps<typeof NativeStackView>): ReactElement {
  const { width: windowWidthDp } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const { routes } = stackProps.state

  const tabs = Object.values(descriptors).find(({ route }) => route.name === 'Tabs')
  // Paused must cover all of the account's content.
  const isPaused = routes.some(({ name }) => name === 'Paused')
  const isSplit = tabs !== undefined && !isPaused && windowWidthDp >= MIN_SPLIT_WIDTH_DP
  const listWidthDp = isSplit ? getListPaneWidthDp(windowWidthDp) : 0
  const sideInsetDp = Math.max(insets.left, insets.right)
  const stackWidthDp = windowWidthDp - listWidthDp - 2 * sideInsetDp
  // A window resizes before React renders. With `flex`, folding would squeeze the chat to 0 and lose its scroll position.
  const stackStyle = isSplit ? { width: stackWidthDp } : { flex: 1 }

  return (
    <AdjacentChatIdContext value={isSplit ? getTopChatId(routes) : null}>
      <View className='flex-1 flex-row bg-surface' style={{ paddingHorizontal: sideInsetDp }}>
        {isSplit && <ListPane widthDp={listWidthDp}>{tabs.render()}</ListPane>}
        <View className='overflow-hidden' style={stackStyle}>
          <PaneWidthContext value={stackWidthDp}>
            <NativeStackView
              {...stackProps}
              descriptors={
                isSplit ? { ...descriptors, [tabs.route.key]: { ...tabs, render: renderEmptyPane } } : descriptors
              }
            />
          </PaneWidthContext>
        </View>
      </View>
    </AdjacentChatIdContext>
  )
}
