import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { FormattedText, type FormattedTextProps } from '@/components/common/formatted-text'
import { useIsRtl } from '@/hooks/use-is-rtl'
import { getTextDirection } from '@/lib/text/text-direction'
import { mergeClassNames } from '@/lib/ui/class-names'

import { type BubbleMetadata, MetadataLine, MetadataSpacer, useTimeLabel } from './message-metadata'

interface BubbleTextProps extends Pick<FormattedTextProps, 'text' | 'renderText' | 'onLinkLongPress' | 'className'> {
  metadata: BubbleMetadata
  translation?: ReactNode
}

/** A bubble's text, with the time on its last line where it fits. The caller sets the top padding. */
export function BubbleText({ metadata, translation, className, ...textProps }: BubbleTextProps): ReactElement {
  const lineProps = { timeLabel: useTimeLabel(metadata), status: metadata.status }
  const layoutDirection = useIsRtl() ? 'rtl' : 'ltr'
  // Text in the opposite direction starts at the metadata's edge, so the two cannot share a line.
  const canShareLine = !translation && getTextDirection(textProps.text) === layoutDirection

  return (
    <View className={mergeClassNames('px-3 pb-2', className)}>
      <FormattedText {...textProps}>{canShareLine && <MetadataSpacer {...lineProps} />}</FormattedText>
      {translation}
      <MetadataLine {...lineProps} className={canShareLine ? 'absolute bottom-1.5 end-2.5' : 'self-end'} />
    </View>
  )
}
