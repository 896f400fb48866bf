import { NavigationContext, type NavigationProp, type ParamListBase } from '@react-navigation/native'
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { PaneWidthContext } from '@/context/pane-context'
import { useListPaneWidthDp } from '@/hooks/use-list-pane-width'

const IsListPaneContext = createContext(false)

export function ListPane({ widthDp, children }: { widthDp: number; children: ReactNode }): ReactElement {
  useEffect(() => {
    useListPaneWidthDp.setState(widthDp)
    return () => useListPaneWidthDp.setState(0)
  }, [widthDp])

  return (
    <View testID='list-pane' className='overflow-hidden border-e border-separator' style={{ width: widthDp }}>
      <IsListPaneContext value>
        <PaneWidthContext value={widthDp}>{children}</PaneWidthContext>
      </IsListPaneContext>
    </View>
  )
}

function createFocusedNavigation(navigation: NavigationProp<ParamListBase>): NavigationProp<ParamListBase> {
  return {
    ...navigation,
    isFocused: () => true,
    addListener: (type, listener) => (type === 'blur' ? () => {} : navigation.addListener(type, listener))
  }
}

/**
 * A nested navigator emits focus events only while its route is on top of the stack. In the list pane the tabs are
 * always on screen, so this reports their route as focused to the tab navigator in `children`.
 */
export function ListPaneFocus({ children }: { children: ReactNode }): ReactElement {
  const navigation = useContext(NavigationContext)
  const isListPane = useContext(IsListPaneContext)

  return (
    <NavigationContext value={navigation && isListPane ? createFocusedNavigation(navigation) : navigation}>
      {children}
    </NavigationContext>
  )
}
