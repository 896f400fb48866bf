import { useRoute } from '@react-navigation/native'

import { useCapability } from '@/hooks/use-capability'
import type { RootScreenProps } from '@/types/navigation'

/** Whether the chat screen is in search mode. The mode is a route param, so that another screen can start it. */
export function useIsSearching(): boolean {
  const { isSearching = false } = useRoute<RootScreenProps<'Chat'>['route']>().params
  return useCapability('chat_search') && isSearching
}
