import { fireEvent, screen } from '@testing-library/react-native'

import { renderChatScreen } from '../helpers/chat-screen'
import { openTab, pressButton, pressText, renderApp } from '../helpers/render-app'

async function renderChats(role) {
  await renderApp({ role })
  await screen.findAllByTestId('chat-row')
}

async function renderChatSelection(role) {
  await renderChats(role)
  fireEvent(await screen.findByText('Tom Becker'), 'longPress')
  await pressButton('Select')
  await screen.findByRole('button', { name: 'More options' })
}

async function renderAttachmentPanel(role) {
  await renderChatScreen({ role })
  await pressButton('Attach')
  await screen.findByRole('button', { name: 'Camera' })
}

async function renderSavedReplies(role) {
  await renderApp({ role })
  await openTab('More')
  await pressText('Saved replies')
  await screen.findByRole('heading', { name: 'Saved replies' })
}

describe.each([
  { name: 'New chat', renderScreen: renderChats, allowedRole: 'agent', deniedRole: 'support' },
  { name: 'Library', renderScreen: renderAttachmentPanel, allowedRole: 'agent', deniedRole: 'support' },
  { name: 'Assign', renderScreen: renderChatSelection, allowedRole: 'manager', deniedRole: 'agent' },
  { name: 'Add saved reply', renderScreen: renderSavedReplies, allowedRole: 'manager', deniedRole: 'agent' }
])('the button "$name"', ({ name, renderScreen, allowedRole, deniedRole }) => {
  it(`is offered to the role ${allowedRole}`, async () => {
    await renderScreen(allowedRole)

    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  it(`is not offered to the role ${deniedRole}`, async () => {
    await renderScreen(deniedRole)

    expect(screen.queryByRole('button', { name })).toBeNull()
  })
})
