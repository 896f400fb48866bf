const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] }

// Run Expo with dev/ as the working directory. From any other, NativeWind leaves the styles out of phone bundles.
module.exports = withNativeWind(config, { input: '../global.css', inlineRem: 16, disableTypeScriptGeneration: true })
