import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { renderChatScreen } from '../helpers/chat-screen'
import { pressButton } from '../helpers/render-app'

const MENU_FILE = { fileName: 'menu.pdf', mime: 'application/pdf' }

describe('picked files', () => {
  async function renderWithPickedFile() {
    const app = await renderChatScreen()
    app.adapters.media.filePicker.selectFiles([MENU_FILE])
    await pressButton('Attach')
    await pressButton('File')
    await screen.findByLabelText('Remove menu.pdf')
    return app
  }

  it('keeps them when the user goes back and chooses to keep editing', async () => {
    await renderWithPickedFile()

    await pressButton('Back')
    await pressButton('Keep editing')

    expect(await screen.findByLabelText('Remove menu.pdf')).toBeOnTheScreen()
  })

  it('deletes their copies when the user discards them', async () => {
    const { adapters } = await renderWithPickedFile()

    await pressButton('Back')
    await pressButton('Discard')

    await waitFor(() => expect(adapters.media.fileStorage.listPaths().join()).not.toContain('menu.pdf'))
  })

  it('keeps them through a cache reset', async () => {
    const { site, getSession } = await renderWithPickedFile()
    await site.sendControl('cursor-expirations')

    await getSession().sync.synchronize()

    expect(screen.getByLabelText('Remove menu.pdf')).toBeOnTheScreen()
  })

  it('keeps a file that becomes ready while a voice note is recorded', async () => {
    const { filePicker } = (await renderChatScreen()).adapters.media
    filePicker.selectFiles([MENU_FILE])
    await pressButton('Attach')
    await pressButton('File')
    fireEvent(screen.getByLabelText('Record voice note', { includeHiddenElements: true }), 'accessibilityAction')
    await screen.findByLabelText('Remove menu.pdf')

    await pressButton('Send voice note')

    await screen.findByLabelText('Sent')
    expect(screen.getByLabelText('Remove menu.pdf')).toBeOnTheScreen()
  })
})
