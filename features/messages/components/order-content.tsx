import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { HighlightedText, useHighlightQuery } from '@/components/common/highlighted-text'
import { Separator } from '@/components/ui/separator'
import { Text } from '@/components/ui/text'
import { useFormatter } from '@/hooks/use-formatter'

import { countOrderItems, getOrderTotal } from '../utils/message-content'
import type { MessageContentProps } from './message-content-props'
import { TitledContent } from './titled-content'
import { UnsupportedContent } from './unsupported-content'

export function OrderContent(props: MessageContentProps): ReactElement {
  const { t } = useTranslation('messages')
  const { formatNumber, formatPrice } = useFormatter()
  const query = useHighlightQuery()
  const { order } = props.message
  if (!order?.items.length) return <UnsupportedContent {...props} />

  const total = getOrderTotal(order)
  return (
    <TitledContent {...props} icon='cart-outline' title={t('order.title', { count: countOrderItems(order) })}>
      {order.items.map(({ name, quantity, unitPrice }, index) => (
        <View key={index} accessible className='flex-row gap-1'>
          <Text variant='preview'>{formatNumber(quantity)}</Text>
          <Text variant='preview'>×</Text>
          <View className='flex-1 items-start pe-2'>
            <HighlightedText text={name} query={query} variant='preview' className='max-w-full' />
          </View>
          {unitPrice !== null && <Text variant='preview'>{formatPrice(quantity * unitPrice, order.currency)}</Text>}
        </View>
      ))}
      {total !== null && (
        <>
          <Separator className='my-0.5 bg-bubble-metadata/25' />
          <View accessible className='flex-row flex-wrap justify-between gap-x-3'>
            <Text variant='heading'>{t('order.total')}</Text>
            <Text variant='heading'>{formatPrice(total, order.currency)}</Text>
          </View>
        </>
      )}
    </TitledContent>
  )
}
