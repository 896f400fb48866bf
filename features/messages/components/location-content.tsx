import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HighlightedText, useHighlightQuery } from '@/components/common/highlighted-text'
import { openMap } from '@/components/common/open-map'
import { Icon } from '@/components/ui/icon'
import { IconCircle } from '@/components/ui/icon-circle'
import { Pressable } from '@/components/ui/pressable'
import { CARD_CLASSES } from '@/features/media/components/content/content-props'
import { mergeClassNames } from '@/lib/ui/class-names'

import { BubbleCaption } from './bubble-caption'
import type { MessageContentProps } from './message-content-props'
import { UnsupportedContent } from './unsupported-content'

/** Four decimal digits locate a point within about 11 metres. */
const COORDINATE_DIGIT_COUNT = 4

export function LocationContent(props: MessageContentProps): ReactElement {
  const { t } = useTranslation('messages')
  const query = useHighlightQuery()
  const { message, onLongPress } = props
  if (message.location === null) return <UnsupportedContent {...props} />

  const { latitude, longitude, name, address } = message.location
  const title = name || t('types.location')
  const subtitle =
    address || `${latitude.toFixed(COORDINATE_DIGIT_COUNT)}, ${longitude.toFixed(COORDINATE_DIGIT_COUNT)}`

  return (
    <>
      <Pressable
        accessibilityHint={t('openMap')}
        onPress={() => openMap({ latitude, longitude }, title)}
        onLongPress={onLongPress}
        className={mergeClassNames(
          'mx-1 mt-1 min-w-56 flex-row items-center gap-2.5 rounded-xl py-2.5 pe-3 ps-2',
          CARD_CLASSES[message.direction]
        )}
      >
        <IconCircle icon='location' tone='actionFill' size={40} />
        <View className='shrink grow'>
          <HighlightedText text={title} query={query} variant='preview' numberOfLines={2} className='font-medium' />
          <HighlightedText
            text={subtitle}
            query={query}
            variant='label'
            color='bubbleMetadata'
            className='font-normal'
          />
        </View>
        <Icon name='map-outline' size={20} color='bubbleLink' />
      </Pressable>
      <BubbleCaption {...props} />
    </>
  )
}
