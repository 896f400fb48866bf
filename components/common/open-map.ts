import { Linking, Platform } from 'react-native'

import { i18n } from '@/i18n/i18n'
import type { Coordinates } from '@/lib/location'

import { showToast } from '../ui/toast'

/** Shows a point in the phone's map app. */
export function openMap({ latitude, longitude }: Coordinates, title: string): void {
  const coordinates = `${latitude},${longitude}`
  const url = Platform.select({
    ios: `maps://?ll=${coordinates}&q=${encodeURIComponent(title)}`,
    default: `geo:${coordinates}?q=${coordinates}`
  })
  Linking.openURL(url).catch(() => showToast({ message: i18n.t('messages:mapFailed') }))
}
