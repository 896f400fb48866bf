import { screen, waitFor } from '@testing-library/react-native'

import { pressText, renderApp } from '../helpers/render-app'

it('lists only the unread chat of three after a tap on Unread', async () => {
  const { site } = await renderApp({ siteData: { chatCount: 3 } })
  const unreadChat = await site.getChat('chat-1')
  expect(await screen.findAllByTestId('chat-row')).toHaveLength(3)

  await pressText('Unread')

  await waitFor(() => expect(screen.getAllByTestId('chat-row').length).toBe(1))
  expect(screen.getByTestId('chat-row')).toHaveTextContent(`${unreadChat.contact.name}`, { exact: false })
})
