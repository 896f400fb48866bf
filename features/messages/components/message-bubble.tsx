import type { ReactElement } from 'react'

import { BubbleCaption } from './bubble-caption'
import { BubbleHeading, useBubbleHeading } from './bubble-heading'
import { BubbleMedia } from './bubble-media'
import { BubbleShell } from './bubble-shell'
import { BubbleText } from './bubble-text'
import { ContactCardContent } from './contact-card-content'
import { DeletedMessageContent } from './deleted-message-content'
import { FormReplyContent } from './form-reply-content'
import { LocationContent } from './location-content'
import type { MessageContentProps } from './message-content-props'
import { getBubbleMetadata, MessageMetadata } from './message-metadata'
import { NoteCard } from './note-card'
import { OrderContent } from './order-content'
import { isBarePicture, PictureContent } from './picture-content'
import { TemplateContent } from './template-content'
import { UnsupportedContent } from './unsupported-content'

interface MessageBubbleProps extends MessageContentProps {
  contactName: string
  /** The first bubble of a teammate's group shows their name. */
  isFirstInGroup?: boolean
  onQuotePress?: (messageId: string) => void
}

export function MessageBubble({
  contactName,
  isFirstInGroup = true,
  onQuotePress,
  ...contentProps
}: MessageBubbleProps): ReactElement {
  const { message, onLongPress } = contentProps
  const { hasHeading, hasAuthorName } = useBubbleHeading(message, isFirstInGroup)
  if (message.deletedAt !== null) {
    return (
      <BubbleShell direction={message.direction}>
        <DeletedMessageContent message={message} contactName={contactName} />
      </BubbleShell>
    )
  }
  if (message.type === 'note') return <NoteCard {...contentProps} />

  const isTransparent = !hasHeading && (message.type === 'sticker' || isBarePicture(message))
  return (
    <BubbleShell direction={message.direction} className={isTransparent ? 'bg-transparent' : undefined}>
      {hasHeading && (
        <BubbleHeading
          message={message}
          contactName={contactName}
          hasAuthorName={hasAuthorName}
          onLongPress={onLongPress}
          onQuotePress={onQuotePress}
        />
      )}
      <BubbleContent {...contentProps} hasHeading={hasHeading} />
    </BubbleShell>
  )
}

function BubbleContent({ hasHeading, ...props }: MessageContentProps & { hasHeading: boolean }): ReactElement {
  const { message, translation, onLongPress } = props
  switch (message.type) {
    case 'text':
    case 'unknown':
      if (!message.body) return <UnsupportedContent {...props} />
      return (
        <BubbleText
          text={message.body}
          metadata={getBubbleMetadata(message)}
          translation={translation}
          onLinkLongPress={onLongPress}
          className={hasHeading ? 'pt-0.5' : 'pt-2'}
        />
      )
    case 'audio':
      return (
        <BubbleMedia
          {...props}
          type='audio'
          metadata={<MessageMetadata {...getBubbleMetadata(message)} />}
          className='p-1'
        />
      )
    case 'image':
    case 'video':
      return <PictureContent {...props} type={message.type} hasHeading={hasHeading} />
    case 'file':
    case 'sticker':
      return (
        <>
          <BubbleMedia {...props} type={message.type} />
          <BubbleCaption {...props} />
        </>
      )
    case 'template':
      return <TemplateContent {...props} />
    case 'location':
      return <LocationContent {...props} />
    case 'contact':
      return <ContactCardContent {...props} />
    case 'order':
      return <OrderContent {...props} />
    case 'form_reply':
      return <FormReplyContent {...props} />
    // A note, an event and a reaction have no bubble, so they do not get here.
    case 'note':
    case 'event':
    case 'reaction':
      return <UnsupportedContent {...props} />
  }
}
