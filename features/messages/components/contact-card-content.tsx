import type { ReactElement } from 'react'

import { getContactCards } from '../utils/message-content'
import { BubbleCaption } from './bubble-caption'
import type { MessageContentProps } from './message-content-props'
import { SharedContact } from './shared-contact'
import { UnsupportedContent } from './unsupported-content'

export function ContactCardContent(props: MessageContentProps): ReactElement {
  const cards = getContactCards(props.message)
  if (cards.length === 0) return <UnsupportedContent {...props} />

  return (
    <>
      {cards.map((card, cardIndex) => (
        <SharedContact key={cardIndex} {...props} card={card} cardIndex={cardIndex} />
      ))}
      <BubbleCaption {...props} />
    </>
  )
}
