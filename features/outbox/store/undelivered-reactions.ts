import type { Message, StatusUpdate } from '@/features/messages/schemas/message.schema'
import type { MessageStore } from '@/features/messages/store/message-store'
import { createEmitter, type Subscribe } from '@/lib/async/emitter'
import { reportBackgroundError } from '@/lib/error-reporter'

/**
 * Removes a team reaction that the site accepted and the messaging platform then failed. The returned function
 * subscribes to the error codes of the failed reactions whose author is `userId`.
 */
export function watchUndeliveredReactions(messageStore: MessageStore, userId: string): Subscribe<number | null> {
  const failureEmitter = createEmitter<number | null>()
  /** A status update identifies a reaction only by its message ID, which `ChatHistory` does not store. */
  const latestReactionsByTargetId = new Map<string | null, Message>()

  function applyStatus({
    messageId,
    status,
    errorCode
  }: Pick<StatusUpdate, 'messageId' | 'status' | 'errorCode'>): void {
    const reaction = [...latestReactionsByTargetId.values()].find(({ id }) => id === messageId)
    if (status !== 'failed' || !reaction?.reactionEmoji) return
    const removal: Message = { ...reaction, status: 'sent', reactionEmoji: '' }
    latestReactionsByTargetId.set(reaction.replyToId, removal)
    messageStore.addMessage(removal).catch(reportBackgroundError)
    if (reaction.authorId === userId) failureEmitter.emit(errorCode)
  }

  messageStore.onStatusReceived(applyStatus)
  messageStore.onMessagesAdded((messages) => {
    for (const reaction of messages.filter(({ type, direction }) => type === 'reaction' && direction === 'out')) {
      latestReactionsByTargetId.set(reaction.replyToId, reaction)
      applyStatus({ ...reaction, messageId: reaction.id })
    }
  })
  return failureEmitter.subscribe
}
