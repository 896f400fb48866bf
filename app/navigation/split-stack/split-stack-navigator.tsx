import {
  NavigationContainerRefContext,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState
} from '@react-navigation/native'
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps
} from '@react-navigation/native-stack'
import { useContext, type ReactElement } from 'react'

import { createSplitRouter, type SplitRouterOptions } from './split-router'
import { SplitView } from './split-view'

/** A native stack that keeps the tabs beside its other screens in a wide window. */
export function SplitStackNavigator(props: NativeStackNavigatorProps): ReactElement {
  const rootNavigation = useContext(NavigationContainerRefContext)

  function isTabKey(routeKey: string | undefined): boolean {
    const tabRoutes = rootNavigation?.getRootState()?.routes[0]?.state?.routes ?? []
    return tabRoutes.some(({ key }) => key === routeKey)
  }

  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    SplitRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createSplitRouter, { ...props, isTabKey })

  return render(<SplitView state={state} describe={describe} descriptors={descriptors} navigation={navigation} />)
}
