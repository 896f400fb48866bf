import AsyncStorage from '@react-native-async-storage/async-storage'

import type { KeyValueStorage } from '../key-value-storage'

export const nativeKeyValueStorage: KeyValueStorage = {
  ...AsyncStorage,
  async multiSet(entries) {
    // AsyncStorage throws for an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries)
  }
}
