// Lets this file import TypeScript modules.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import productConfig from '../app.config'

const { name, slug, scheme, version, userInterfaceStyle, experiments } = productConfig

// This project only bundles JavaScript. Native builds use the root configuration, with its icons and plugins.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: productConfig.ios?.bundleIdentifier },
  android: { package: productConfig.android?.package },
  web: { bundler: 'metro', output: 'single' }
}

export default config
