import { useNavigationState, useRoute } from '@react-navigation/native'

import { useAdjacentChatId } from '@/context/pane-context'

/** False if Back would lead to the list, and the list is already beside the chat. */
export function useHasBackButton(): boolean {
  const { key } = useRoute()
  const isDirectlyAboveTabs = useNavigationState(({ routes }) => routes[1]?.key === key)
  const isBesideList = useAdjacentChatId() !== null
  return !(isDirectlyAboveTabs && isBesideList)
}
