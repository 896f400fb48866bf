import { fireEvent, screen } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'

import { pressButton, pressText, renderApp } from './render-app'
import type { StartOptions } from './services'

export const CUSTOMER = { name: 'Maya Collins', phone: '+12025550142' }
export const CUSTOMER_QUESTION = 'Where is my order?'
export const KEPT_DRAFT_TEXT = 'Your draft is kept for when the customer writes.'

type MessageFields = Record<string, unknown>

interface ChatScreenOptions extends Pick<StartOptions, 'role' | 'prepare'> {
  /** The chat's messages, oldest first. Each is the customer's unless it sets `direction`. */
  messages?: MessageFields[]
}

/** Renders the whole app on a site with one unassigned chat, and opens that chat. */
export async function renderChatScreen({
  role,
  prepare,
  messages = [{ body: CUSTOMER_QUESTION }]
}: ChatScreenOptions = {}) {
  let chatId = ''
  const app = await renderApp({
    role,
    siteData: { chatCount: 0 },
    async prepare(context) {
      for (const fields of messages) {
        const target = chatId === '' ? { contact: CUSTOMER } : { chatId }
        chatId = (await context.site.addInboundMessage({ ...target, ...fields })).chat.id
      }
      await prepare?.(context)
    }
  })
  await openChat(CUSTOMER.name)

  return { ...app, chatId, addMessage: (fields: MessageFields) => app.site.addInboundMessage({ chatId, ...fields }) }
}

/** Presses the row of `contactName` and waits for the chat's messages. */
/** Opens a chat whose reply window has expired, then its template picker. */
export async function renderTemplatePicker(options: Parameters<typeof renderChatScreen>[0] = {}) {
  const createdAt = subHours(new Date(), 25).toISOString()
  const app = await renderChatScreen({ messages: [{ body: 'Is my order ready?', createdAt }], ...options })
  await pressButton('Send template')
  return app
}

export async function openChat(contactName: string) {
  await pressText(contactName)
  await screen.findByTestId('message-list')
}

export async function typeDraft(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text)
}

export async function sendTextMessage(text: string) {
  await typeDraft(text)
  await pressButton('Send')
}

export async function pressMessageAction(messageText: string | RegExp, actionName: string) {
  fireEvent(await screen.findByText(messageText), 'longPress')
  await pressButton(actionName)
}

export function startRecording() {
  fireEvent(screen.getByLabelText('Record voice note', { includeHiddenElements: true }), 'accessibilityAction')
}

export function expireWindow({ site, chatId }) {
  return site.updateChat(chatId, { lastInboundAt: new Date(0).toISOString() })
}
