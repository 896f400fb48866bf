import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HighlightedText, useHighlightQuery } from '@/components/common/highlighted-text'
import { openLink } from '@/components/common/open-link'
import { Icon, type IconName } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { MediaThumbnail } from '@/features/media/components/media-thumbnail'
import { isWebUrl } from '@/lib/text/web-links'

import type { Referral } from '../schemas/content.schema'

const THUMBNAIL_SIZE_DP = 56
const ICONS: Record<Referral['kind'], IconName> = {
  ad: 'megaphone-outline',
  post: 'newspaper-outline',
  product: 'pricetag-outline'
}

interface ReferralCardProps {
  referral: Referral
  onLongPress?: () => void
}

/** The ad, post or product from which the customer wrote. It opens that page, if it has one. */
export function ReferralCard({ referral, onLongPress }: ReferralCardProps): ReactElement {
  const { t } = useTranslation('messages')
  const query = useHighlightQuery()
  const { kind, title, body, url, media } = referral
  const hasPage = url !== null && isWebUrl(url)

  return (
    <Pressable
      accessibilityRole={hasPage ? 'link' : 'text'}
      onPress={hasPage ? () => openLink(url) : undefined}
      onLongPress={onLongPress}
      className='mx-1 mt-1 min-h-11 flex-row items-center rounded-xl bg-quote-incoming p-1'
    >
      {media && <MediaThumbnail source={media} size={THUMBNAIL_SIZE_DP} className='rounded-lg' />}
      <View className='shrink grow px-2 py-1'>
        <View className='flex-row items-center gap-1'>
          <Icon name={ICONS[kind]} size={13} color='bubbleMetadata' />
          <Text variant='caption' color='bubbleMetadata' className='shrink'>
            {t(`referral.${kind}`)}
          </Text>
        </View>
        {title ? <HighlightedText text={title} query={query} variant='heading' numberOfLines={3} /> : null}
        {body ? (
          <HighlightedText text={body} query={query} variant='footnote' color='bubbleMetadata' numberOfLines={3} />
        ) : null}
      </View>
    </Pressable>
  )
}
