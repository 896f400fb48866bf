import { fireEvent, screen } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'

import { renderChatScreen } from './chat-screen'
import { pressButton } from './render-app'

export async function typeInField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Opens a chat whose reply window has expired, then its template picker. */
export async function renderTemplatePicker(options: Parameters<typeof renderChatScreen>[0] = {}) {
  const createdAt = subHours(new Date(), 25).toISOString()
  const app = await renderChatScreen({ messages: [{ body: 'Is my order ready?', createdAt }], ...options })
  await pressButton('Send template')
  return app
}
