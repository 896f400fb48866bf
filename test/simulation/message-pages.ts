/** Small, so that a few steps produce several pages and the gaps between them. */
export const PAGE_SIZE = 4
/** Replaces the app's limit of 50 stored messages per chat, so that short sequences exceed it. */
export const STORED_MESSAGE_COUNT = 6

export interface PageParams {
  cursor?: string | null
  aroundMessageId?: string
}

/** A cursor is `before-N` or `from-N`, where N is an index into the chat's messages. */
function getPageBounds(messages: { id: string }[], { cursor, aroundMessageId }: PageParams) {
  if (cursor) {
    const [side, index] = cursor.split('-')
    return side === 'before' ? [Number(index) - PAGE_SIZE, Number(index)] : [Number(index), Number(index) + PAGE_SIZE]
  }
  const centerIndex = aroundMessageId ? messages.findIndex(({ id }) => id === aroundMessageId) : messages.length
  const endIndex = Math.min(messages.length, centerIndex + Math.ceil(PAGE_SIZE / 2))
  return [endIndex - PAGE_SIZE, endIndex]
}

/** Returns the response of `GET /chats/:id/messages`. `messages` is oldest first. */
export function getMessagePage<Item extends { id: string }>(messages: Item[], params: PageParams) {
  const [startIndex, endIndex] = getPageBounds(messages, params)
  return {
    items: messages.slice(Math.max(0, startIndex), endIndex).reverse(),
    nextCursor: startIndex > 0 ? `before-${startIndex}` : null,
    previousCursor: endIndex < messages.length ? `from-${endIndex}` : null
  }
}
