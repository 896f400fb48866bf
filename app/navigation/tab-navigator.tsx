import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions
} from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon, type IconName } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { TAB_BAR_HEIGHT_DP } from '@/constants/layout'
import { useThemeColors } from '@/context/theme-context'
import { useAccountUnreadCount, useActiveAccount } from '@/features/accounts/hooks/use-accounts'
import { ContactsScreen } from '@/features/contact-directory/screens/contacts-screen'
import { ChatsScreen } from '@/features/inbox/screens/chats-screen'
import { SearchScreen } from '@/features/search/screens/search-screen'
import { MoreScreen } from '@/features/settings/screens/more-screen'
import { useFormatter } from '@/hooks/use-formatter'
import type { TabParamList } from '@/types/navigation'

import { ListPaneFocus } from './split-stack/list-pane'

const Tab = createBottomTabNavigator<TabParamList>()

/** The default button would accept the second tap of a double tap that closed a sheet above it. */
function renderTabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Pressable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      accessibilityShowsLargeContentViewer
      style={props.style}
      onPress={props.onPress}
    >
      {props.children}
    </Pressable>
  )
}

function getTabOptions(title: string, activeIcon: IconName, idleIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    // The bar has a fixed height, like the system's, so its labels scale only a little.
    tabBarLabel: ({ focused }) => (
      <Text variant='tab' color={focused ? 'actionText' : 'textMuted'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? activeIcon : idleIcon} size={26} color={focused ? 'actionText' : 'textMuted'} />
    )
  }
}

interface TabNavigatorProps {
  initialTabName: keyof TabParamList
  onTabFocus: (tabName: keyof TabParamList) => void
}

export function TabNavigator({ initialTabName, onTabFocus }: TabNavigatorProps): ReactElement {
  const { t } = useTranslation(['common', 'inbox'])
  const { formatBadgeCount } = useFormatter()
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()
  const unreadCount = useAccountUnreadCount(useActiveAccount().id)

  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarButton: renderTabButton,
    tabBarLabelPosition: 'below-icon',
    // Applies only to the badge, whose fixed height would clip a scaled number.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT_DP + insets.bottom }
  }
  const unreadOptions: BottomTabNavigationOptions = {
    tabBarAccessibilityLabel: t('inbox:tabLabel', { count: unreadCount }),
    tabBarBadge: formatBadgeCount(unreadCount),
    // Without an inset the badge aligns to the icon's end edge, and the margin moves it outwards.
    tabBarBadgeStyle: { end: undefined, marginHorizontal: -12, fontSize: 11, fontWeight: '600', color: colors.onFill }
  }

  return (
    <ListPaneFocus>
      <Tab.Navigator
        initialRouteName={initialTabName}
        screenOptions={screenOptions}
        screenListeners={({ route }) => ({ focus: () => onTabFocus(route.name) })}
      >
        <Tab.Screen
          name='Chats'
          component={ChatsScreen}
          options={{
            ...getTabOptions(t('tabs.chats'), 'chatbubbles', 'chatbubbles-outline'),
            ...(unreadCount > 0 && unreadOptions)
          }}
        />
        <Tab.Screen
          name='Search'
          component={SearchScreen}
          options={getTabOptions(t('tabs.search'), 'search', 'search-outline')}
        />
        <Tab.Screen
          name='Contacts'
          component={ContactsScreen}
          options={getTabOptions(t('tabs.contacts'), 'people', 'people-outline')}
        />
        <Tab.Screen
          name='More'
          component={MoreScreen}
          options={getTabOptions(t('tabs.more'), 'grid', 'grid-outline')}
        />
      </Tab.Navigator>
    </ListPaneFocus>
  )
}
