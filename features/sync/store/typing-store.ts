import { createStore, type StoreApi } from 'zustand/vanilla'

/** How often the app repeats `chat.typing` while its user writes. */
export const TYPING_INTERVAL_MS = 3000
const TYPING_TIMEOUT_MS = 2 * TYPING_INTERVAL_MS

export interface TypingStore {
  /** The ID of the teammate who is writing, by chat ID. */
  state: StoreApi<ReadonlyMap<string, string>>
  startTyping(chatId: string, userId: string): void
  stopTyping(chatId: string, userId: string | null): void
}

export function createTypingStore(signal: AbortSignal): TypingStore {
  const state = createStore<ReadonlyMap<string, string>>(() => new Map())
  const timersByChatId = new Map<string, ReturnType<typeof setTimeout>>()
  signal.addEventListener('abort', () => timersByChatId.forEach((timer) => clearTimeout(timer)))

  function stopTyping(chatId: string, userId: string | null): void {
    if (state.getState().get(chatId) !== userId) return
    clearTimeout(timersByChatId.get(chatId))
    timersByChatId.delete(chatId)
    state.setState((userIds) => new Map([...userIds].filter(([id]) => id !== chatId)), true)
  }

  function startTyping(chatId: string, userId: string): void {
    clearTimeout(timersByChatId.get(chatId))
    const timer = setTimeout(() => stopTyping(chatId, userId), TYPING_TIMEOUT_MS)
    timersByChatId.set(chatId, timer)
    state.setState((userIds) => new Map(userIds).set(chatId, userId), true)
  }

  return { state, startTyping, stopTyping }
}
