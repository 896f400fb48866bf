import type { ReactElement } from 'react'

import { useAccountClient } from '@/context/account-client-context'

import { BubbleCaption } from './bubble-caption'
import { BubbleHeading } from './bubble-heading'
import { BubbleMedia } from './bubble-media'
import { BubbleShell } from './bubble-shell'
import { BubbleText } from './bubble-text'
import { ContactCardContent } from './contact-card-content'
import { LocationContent } from './location-content'
import type { MessageContentProps } from './message-content-props'
import { getBubbleMetadata } from './message-metadata'
import { NoteCard } from './note-card'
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
  const { userId } = useAccountClient()
  const { message, onLongPress } = contentProps
  if (message.type === 'note') return <NoteCard {...contentProps} />

  const hasAuthorName = isFirstInGroup && message.direction === 'out' && message.authorId !== userId
  const hasHeading = hasAuthorName || message.replyTo !== null

  return (
    <BubbleShell
      direction={message.direction}
      className={message.type === 'sticker' && !hasHeading ? 'bg-transparent' : undefined}
    >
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
      return <BubbleMedia {...props} type='audio' />
    case 'image':
    case 'video':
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
    case 'form_reply':
      return <UnsupportedContent {...props} />
    // A note, an event and a reaction have no bubble, so they do not get here.
    case 'note':
    case 'event':
    case 'reaction':
    case 'unknown':
      return <UnsupportedContent {...props} />
  }
}
