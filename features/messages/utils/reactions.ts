import type { Message } from '../schemas/message.schema'

/** Folds each reaction into its target and leaves it out of the result. The latest per direction wins. */
export function applyReactions<Item extends Message>(messages: Item[]): Item[] {
  const targetsById = new Map(messages.filter(({ type }) => type !== 'reaction').map((item) => [item.id, item]))

  for (const { type, status, direction, replyToId, reactionEmoji } of messages) {
    if (type !== 'reaction' || status === 'failed' || replyToId === null) continue
    const target = targetsById.get(replyToId)
    if (!target) continue

    const reactions = target.reactions.filter((reaction) => reaction.direction !== direction)
    if (reactionEmoji) reactions.push({ direction, emoji: reactionEmoji })
    targetsById.set(target.id, { ...target, reactions })
  }
  return [...targetsById.values()]
}
