import type { ReactElement } from 'react'

import { getMediaType } from '@/features/media/utils/media-type'
import { TemplateMessageContent } from '@/features/templates/components/template-message-content'

import { BubbleCaption } from './bubble-caption'
import { BubbleMedia } from './bubble-media'
import { BubbleText } from './bubble-text'
import type { MessageContentProps } from './message-content-props'
import { getBubbleMetadata } from './message-metadata'

export function TemplateContent(props: MessageContentProps): ReactElement {
  const { message, translation, onLongPress } = props
  const headerFile = message.media ?? message.attachment

  return (
    <>
      {headerFile && <BubbleMedia {...props} type={getMediaType(headerFile.mime)} />}
      {message.template ? (
        <TemplateMessageContent template={message.template} onLongPress={onLongPress}>
          <BubbleText
            text={message.body ?? ''}
            metadata={getBubbleMetadata(message)}
            translation={translation}
            onLinkLongPress={onLongPress}
          />
        </TemplateMessageContent>
      ) : (
        <BubbleCaption {...props} />
      )}
    </>
  )
}
