import { NavigationContainerRefContext, type NavigationState, type PartialState } from '@react-navigation/native'
import { useContext } from 'react'

/**
 * Returns a function that shows a chat directly above Chats, so that Back leads there; without an ID, it shows Chats.
 * The function also works after the caller has unmounted.
 */
export function useQueueNavigation(): (chatId: string | undefined) => void {
  const navigation = useContext(NavigationContainerRefContext)

  return (chatId) => {
    if (!navigation?.isReady()) return
    // The route keeps its key and state, so the tabs stay mounted with their scroll positions.
    const { key, state } = navigation.getRootState()?.routes.find(({ name }) => name === 'Tabs') ?? {}
    const tabsRoute = { key, state: state as PartialState<NavigationState>, name: 'Tabs', params: { screen: 'Chats' } }
    navigation.reset({ routes: chatId === undefined ? [tabsRoute] : [tabsRoute, { name: 'Chat', params: { chatId } }] })
  }
}
