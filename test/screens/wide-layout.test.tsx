import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { BackHandler, Dimensions, Platform } from 'react-native'

import { CUSTOMER, renderChatScreen, typeDraft } from '../helpers/chat-screen'
import { openTab, pressButton } from '../helpers/render-app'

function setWindowWidth(width) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }))
}

/** Opens a chat beside the list. */
async function renderWideChat() {
  const listeners = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  setWindowWidth(1180)
  await renderChatScreen()
  // React Native calls the latest listener first, and stops when one returns true.
  return { pressAndroidBack: () => act(async () => void [...listeners].findLast((listener) => listener())) }
}

async function selectChat() {
  fireEvent(within(screen.getByTestId('chat-row')).getByText(CUSTOMER.name), 'longPress')
  await screen.findByRole('button', { name: 'Select' })
  const platform = jest.replaceProperty(Platform, 'OS', 'android')
  await pressButton('Select')
  await screen.findByRole('checkbox')
  platform.restore()
}

it('shows no Back button in a chat beside the list', async () => {
  await renderWideChat()

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
})

it('keeps the chat mounted when the window narrows', async () => {
  await renderWideChat()
  await typeDraft('We open at nine')
  const input = screen.getByDisplayValue('We open at nine')

  setWindowWidth(390)

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen()
  expect(input).toBeOnTheScreen()
})

it("closes the chat with Android's back button", async () => {
  const { pressAndroidBack } = await renderWideChat()

  await pressAndroidBack()

  expect(await screen.findByText('Choose a chat')).toBeOnTheScreen()
})

it("ends a selection in the list with Android's back button, and keeps the chat", async () => {
  const { pressAndroidBack } = await renderWideChat()
  await selectChat()

  await pressAndroidBack()

  expect(screen.queryByRole('checkbox')).toBeNull()
  expect(screen.getByTestId('message-list')).toBeOnTheScreen()
})

it('keeps a selection when the window narrows', async () => {
  const { pressAndroidBack } = await renderWideChat()
  await pressAndroidBack()
  await selectChat()

  setWindowWidth(390)

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen()
})

it.each([
  ['Search', 'Search chats and contacts'],
  ['Contacts', 'Search contacts']
] as const)('keeps the text in %s when the window narrows', async (tabName, placeholder) => {
  const { pressAndroidBack } = await renderWideChat()
  await pressAndroidBack()
  await openTab(tabName)
  fireEvent.changeText(await screen.findByPlaceholderText(placeholder), 'zinnia')

  setWindowWidth(390)

  expect(await screen.findByDisplayValue('zinnia')).toBeOnTheScreen()
})

it('keeps the text in an unselected tab when the window narrows and widens again', async () => {
  await renderWideChat()
  await openTab('Search')
  fireEvent.changeText(await screen.findByPlaceholderText('Search chats and contacts'), 'zinnia')
  await openTab('More')

  setWindowWidth(390)
  setWindowWidth(1180)
  await openTab('Search')

  expect(await screen.findByDisplayValue('zinnia')).toBeOnTheScreen()
})
