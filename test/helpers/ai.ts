import type { LocalAI } from '@/adapters/local-ai'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { Page } from '@/lib/schemas'

import { createFakeLocalAI } from '../fakes/local-ai'
import { renderChatScreen } from './chat-screen'
import type { StartOptions } from './services'

interface AiChatOptions extends Pick<StartOptions, 'role'> {
  /** The customer's message. */
  body?: string
  language?: string | null
  /** Replaces some of the fake's canned tools. */
  tools?: Partial<LocalAI>
}

/** Opens a chat that has no topic, on a device that has a system model. */
export function openChatWithAi({ role, body = 'Do you have roses?', language = 'en', tools }: AiChatOptions = {}) {
  return renderChatScreen({
    role,
    messages: [{ body }],
    async prepare({ site, adapters }) {
      adapters.localAI = { ...createFakeLocalAI('available'), ...tools }
      const { items } = await site.requestAsAdmin<Page<Chat>>('GET', '/chats')
      await site.updateChat(items[0].id, { language, topic: null })
    }
  })
}
