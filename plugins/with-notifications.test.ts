import { existsSync } from 'node:fs'

import { AndroidConfig } from 'expo/config-plugins'

import withNotifications from './with-notifications'

const EXPO_MANIFEST_PATH = 'node_modules/expo-modules-core/android/src/main/AndroidManifest.xml'

function getMetaData({ manifest }) {
  return manifest.application[0]['meta-data'].map((entry) => entry.$)
}

async function getAppLoaderEntry() {
  const appConfig = { name: 'Shopbell', slug: 'shopbell', _internal: { projectRoot: process.cwd() } }
  const config = withNotifications(appConfig, { icon: 'icon.png' })
  const manifest = { $: {}, application: [{ $: { 'android:name': '.MainApplication' } }] }
  const { modResults } = await config.mods.android.manifest({ ...config, modRequest: {}, modResults: { manifest } })
  return getMetaData(modResults)[0]
}

it('replaces the app loader that Expo declares', async () => {
  const expoEntries = getMetaData(await AndroidConfig.Manifest.readAndroidManifestAsync(EXPO_MANIFEST_PATH))

  const entry = await getAppLoaderEntry()

  expect(entry['tools:replace']).toBe('android:value')
  expect(expoEntries.map((expoEntry) => expoEntry['android:name'])).toContain(entry['android:name'])
})

it('names an app loader that the local module defines', async () => {
  const classPath = (await getAppLoaderEntry())['android:value'].replaceAll('.', '/')

  expect(existsSync(`modules/background-execution/android/src/main/java/${classPath}.kt`)).toBe(true)
})
