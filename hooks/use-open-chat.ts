import { useNavigation } from '@react-navigation/native'
import { Keyboard } from 'react-native'

import type { RootStackParamList } from '@/types/navigation'

/** Returns a function that opens a chat in either layout. It reuses an open Chat screen, and closes those above it. */
export function useOpenChat(): (params: RootStackParamList['Chat']) => void {
  const navigation = useNavigation()

  return (params) => {
    // A search field beside the chat stays on screen, so it would keep the keyboard open.
    Keyboard.dismiss()
    navigation.navigate('Chat', params, { pop: true })
  }
}
