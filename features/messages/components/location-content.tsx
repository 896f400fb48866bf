import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'

import { showToast } from '@/components/ui/toast'

import { BubbleCard } from './bubble-card'
import type { MessageContentProps } from './message-content-props'
import { UnsupportedContent } from './unsupported-content'

/** Four decimal digits locate a point within about 11 metres. */
const COORDINATE_DIGIT_COUNT = 4

export function LocationContent(props: MessageContentProps): ReactElement {
  const { t } = useTranslation('messages')
  const { message } = props
  if (message.location === null) return <UnsupportedContent {...props} />

  const { latitude, longitude, name } = message.location
  const title = name || t('types.location')

  function openMap(): void {
    const coordinates = `${latitude},${longitude}`
    const url = Platform.select({
      ios: `maps://?ll=${coordinates}&q=${encodeURIComponent(title)}`,
      default: `geo:${coordinates}?q=${coordinates}`
    })
    Linking.openURL(url).catch(() => showToast({ message: t('mapFailed') }))
  }

  return (
    <BubbleCard
      {...props}
      icon='location'
      title={title}
      subtitle={`${latitude.toFixed(COORDINATE_DIGIT_COUNT)}, ${longitude.toFixed(COORDINATE_DIGIT_COUNT)}`}
      action={{ icon: 'map-outline', label: t('openMap'), onPress: openMap }}
    />
  )
}
