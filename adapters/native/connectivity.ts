import { addEventListener, configure, refresh } from '@react-native-community/netinfo'

import type { Connectivity } from '../connectivity'

// NetInfo's reachability test requests a Google URL, and the app contacts no host but the user's site.
configure({ reachabilityShouldRun: () => false })

export const nativeConnectivity: Connectivity = {
  // `isConnected` is null while unknown, and requests are worth trying then.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  async refreshState() {
    await refresh()
  }
}
