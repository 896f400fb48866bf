import { screen, waitFor } from '@testing-library/react-native'

import { openTab, pressButton, pressText, renderApp, typeInField } from '../helpers/render-app'

describe.each([
  {
    title: 'Saved replies',
    path: '/saved-replies',
    fields: { shortcut: 'access', text: 'Behind the shop' },
    rowText: '/access',
    textField: 'text',
    nameLabel: 'Shortcut',
    deleteLabel: 'Delete saved reply'
  },
  {
    title: 'Automations',
    path: '/automations',
    fields: {
      name: 'Parking',
      trigger: 'new_chat',
      action: 'send_text',
      actionValue: 'Behind the shop',
      enabled: true
    },
    rowText: 'Parking',
    textField: 'actionValue',
    nameLabel: 'Name',
    deleteLabel: 'Delete rule'
  }
])('$title', ({ title, path, fields, rowText, textField, nameLabel, deleteLabel }) => {
  async function openList() {
    let recordPath = ''
    const app = await renderApp({
      siteData: { chatCount: 0 },
      async prepare({ site }) {
        const { id } = await site.requestAsAdmin('POST', path, fields)
        recordPath = `${path}/${id}`
      }
    })
    await openTab('More')
    await pressText(title)
    await screen.findByText(rowText)
    await app.waitForRequests()
    return { ...app, recordPath }
  }

  it('opens the form on a change that the list has not shown', async () => {
    const { site, recordPath } = await openList()
    await site.requestAsAdmin('PATCH', recordPath, { [textField]: 'Across the road' })

    await pressText(rowText)

    expect(await screen.findByDisplayValue('Across the road')).toBeOnTheScreen()
  })

  it("still asks before discarding an edit after a teammate's change has arrived", async () => {
    const { site, recordPath, getSession } = await openList()
    await pressText(rowText)
    await typeInField(nameLabel, 'cars')
    await site.requestAsAdmin('PATCH', recordPath, { [textField]: 'Across the road' })
    await getSession().client.queryClient.refetchQueries({ queryKey: [path.slice(1)] })
    await screen.findByDisplayValue('Across the road')
    await screen.findByDisplayValue('cars')

    await pressButton('Back')

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })

  it('returns to the list without a deleted record', async () => {
    await openList()
    await pressText(rowText)

    await pressButton(deleteLabel)
    await pressButton('Delete')

    await screen.findByRole('heading', { name: title })
    expect(screen.queryByText(rowText)).toBeNull()
  })

  it('removes a record from the list although the response to its deletion was lost', async () => {
    const { site, waitForRequests } = await openList()
    await pressText(rowText)
    await pressButton(deleteLabel)
    await waitForRequests()
    await site.addFault({ method: 'DELETE', pathSubstring: path, shouldDropResponse: true })

    await pressButton('Delete')

    await waitFor(() => expect(screen.queryByText(rowText, { includeHiddenElements: true })).toBeNull())
  })

  it('says that a record which a teammate deleted was saved as new', async () => {
    const { site, recordPath } = await openList()
    await site.requestAsAdmin('DELETE', recordPath)
    await pressText(rowText)
    await typeInField(nameLabel, 'cars')

    await pressButton('Save')

    expect(await screen.findByText('A teammate had deleted this, so it was saved as new')).toBeOnTheScreen()
  })
})

describe('Contacts', () => {
  const contact = { name: 'Aaron Berg', phone: '+12025550190' }

  async function openContacts(role, prepareSite) {
    const app = await renderApp({
      role,
      siteData: { chatCount: 0, contactCount: 0 },
      prepare: ({ site }) => prepareSite(site)
    })
    await openTab('Contacts')
    return app
  }

  it('creates no chat before a template is sent', async () => {
    const { site } = await openContacts('admin', (site) => site.requestAsAdmin('POST', '/contacts', contact))

    await pressButton('Message Aaron Berg')
    await pressText('Check in')
    await screen.findByRole('button', { name: 'Send' })

    expect((await site.requestAsAdmin('GET', '/chats')).items).toEqual([])
  })

  it('replaces the template steps with the new chat on Send', async () => {
    await openContacts('admin', (site) => site.requestAsAdmin('POST', '/contacts', contact))
    await pressButton('Message Aaron Berg')
    await pressText('Check in')

    await pressButton('Send')
    await screen.findByText('Template · Check in')
    await pressButton('Back')

    expect(await screen.findByRole('button', { name: 'Message Aaron Berg' })).toBeOnTheScreen()
  })

  it('shows an Agent that a teammate has the chat, without a Message button', async () => {
    await openContacts('agent', async (site) => {
      const { chat } = await site.addInboundMessage({ contact, body: 'Hello' })
      await site.updateChat(chat.id, { assigneeId: 'manager' })
    })

    await pressButton('Message Aaron Berg')

    expect(await screen.findByText(/teammate/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Message' })).toBeNull()
  })
})
