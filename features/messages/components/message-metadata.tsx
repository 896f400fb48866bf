import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, useWindowDimensions, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { MAX_FONT_SCALE } from '@/constants/typography'
import { useFormatter } from '@/hooks/use-formatter'
import { mergeClassNames } from '@/lib/ui/class-names'

import type { Message, MessageStatus } from '../schemas/message.schema'
import { DeliveryStatusIcon } from './delivery-status-icon'

const CHARACTER_WIDTH_DP = 6.5
const STATUS_WIDTH_DP = 20
const LEADING_GAP_DP = 10
const ANDROID_14_API_LEVEL = 34

export interface BubbleMetadata {
  createdAt: string
  /** Null for a message without a delivery status, such as a customer's. */
  status: MessageStatus | null
  isEdited?: boolean
}

export function getBubbleMetadata({ createdAt, direction, status, editedAt }: Message): BubbleMetadata {
  return { createdAt, status: direction === 'out' ? status : null, isEdited: editedAt !== null }
}

export function useTimeLabel({ createdAt, isEdited }: BubbleMetadata): string {
  const { t } = useTranslation('messages')
  const time = useFormatter().formatTime(createdAt)
  return isEdited ? t('edited', { time }) : time
}

interface FormattedMetadata extends Pick<BubbleMetadata, 'status'> {
  timeLabel: string
}

interface MetadataAppearance {
  isOverPicture?: boolean
  className?: string
}

/** The time and delivery status inside a bubble. */
export function MessageMetadata(props: BubbleMetadata & MetadataAppearance): ReactElement {
  return <MetadataLine {...props} timeLabel={useTimeLabel(props)} />
}

/** `MessageMetadata` for a caller that has already formatted the time. */
export function MetadataLine({
  timeLabel,
  status,
  isOverPicture,
  className
}: FormattedMetadata & MetadataAppearance): ReactElement {
  const overlayColor = isOverPicture ? 'onFill' : undefined
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1',
        isOverPicture && 'rounded-full bg-scrim/60 px-2 py-0.5',
        className
      )}
    >
      <Text variant='caption' color={overlayColor ?? 'bubbleMetadata'} className='font-normal'>
        {timeLabel}
      </Text>
      {status !== null && <DeliveryStatusIcon status={status} color={overlayColor} />}
    </View>
  )
}

/**
 * Returns the factor that the platform applies to the width of a view inside a text. Android scales it like a font size.
 * From Android 14 that scaling is nonlinear, and leaves a value as large as the spacer's width almost unchanged.
 */
function getInlineViewScale(fontScale: number): number {
  return Platform.OS === 'android' && Platform.Version < ANDROID_14_API_LEVEL ? fontScale : 1
}

/** Reserves the metadata's width at the end of a text. The width is estimated, because measuring costs a second layout. */
export function MetadataSpacer({ timeLabel, status }: FormattedMetadata): ReactElement {
  const { fontScale } = useWindowDimensions()
  const timeWidthDp = timeLabel.length * CHARACTER_WIDTH_DP * Math.min(fontScale, MAX_FONT_SCALE)
  const widthDp = LEADING_GAP_DP + timeWidthDp + (status === null ? 0 : STATUS_WIDTH_DP)
  return <View style={{ height: 1, width: widthDp / getInlineViewScale(fontScale) }} />
}
