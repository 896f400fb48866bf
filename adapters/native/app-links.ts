import { addEventListener, getLinkingURL } from 'expo-linking'

import type { AppLinks } from '../app-links'

export const nativeAppLinks: AppLinks = {
  // React Native's `getInitialURL` reads the launch options. On iOS the runtime starts before the scene has the link.
  getLatestUrl: getLinkingURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  }
}
