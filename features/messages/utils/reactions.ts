import type { Message } from '../schemas/message.schema'

/** Returns `target` with `reaction` in place of the earlier one of its direction. An empty emoji only removes that. */
export function applyReaction<Target extends Message>(target: Target, reaction: Message): Target {
  const { status, direction, reactionEmoji } = reaction
  if (status === 'failed') return target
  const reactions = target.reactions.filter((other) => other.direction !== direction)
  return { ...target, reactions: reactionEmoji ? [...reactions, { direction, emoji: reactionEmoji }] : reactions }
}
