import type { Chat } from '../schemas/chat.schema'

/** Newest `lastMessageAt` first. The ID breaks ties, so rows do not swap when one of them changes. */
function isOrderedBefore(first: Chat, second: Chat): boolean {
  return first.lastMessageAt === second.lastMessageAt
    ? first.id < second.id
    : first.lastMessageAt > second.lastMessageAt
}

/** Sorts `chats` in place. */
export function sortChats(chats: Chat[]): Chat[] {
  return chats.sort((first, second) => (isOrderedBefore(first, second) ? -1 : 1))
}

/** Returns the index that `chat` has, or would have, in `sortedChats`, by binary search. */
export function findSortedIndex(sortedChats: Chat[], chat: Chat): number {
  let lowIndex = 0
  let highIndex = sortedChats.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    const middleChat = sortedChats[middleIndex]
    if (middleChat && isOrderedBefore(middleChat, chat)) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return lowIndex
}
