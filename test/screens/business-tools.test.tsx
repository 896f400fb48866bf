import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Media } from '@/features/media/schemas/media.schema'
import type { Page } from '@/lib/schemas'
import { CANNED_TEXT, createFakeLocalAI } from '@/test/fakes/local-ai'
import { openTab, pressButton, pressText, renderApp, typeInField } from '@/test/helpers/render-app'
import type { StartOptions } from '@/test/helpers/services'

const SERVER_ERROR_TEXT = /Your site had a problem/
const INVALID_FORM_TEXT = 'Fix the marked fields to save'

async function openMoreItem(title: string, options: StartOptions = {}) {
  const app = await renderApp({ siteData: { chatCount: 1 }, ...options })
  await openTab('More')
  await pressText(title)
  return app
}

describe('Insights', () => {
  it("reads a day's value to a screen reader", async () => {
    await openMoreItem('Insights')
    const chart = await screen.findByRole('adjustable', { name: /^Chats per day\. Busiest day: 32 chats/ })

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

    expect(chart).toHaveAccessibilityValue({ text: /: 16 chats$/ })
  })

  describe('early in the day, with ten chats on every other day', () => {
    const days = [1, ...Array(179).fill(10)].map((chatCount) => ({ chatCount, responseSeconds: 60 }))
    async function setDailyMetrics({ site }) {
      await site.limitToBaseContract()
      await site.sendControl('daily-metrics', { days })
    }

    it('shows no change in chats', async () => {
      await openMoreItem('Insights', { prepare: setDailyMetrics })

      expect(await screen.findByLabelText(/^Total: 61 chats/)).toHaveAccessibleName(/No change/)
    })

    it('does not call today the quietest day', async () => {
      await openMoreItem('Insights', { prepare: setDailyMetrics })

      const chart = await screen.findByRole('adjustable', { name: /^Chats per day/ })

      expect(chart).toHaveAccessibleName(/Quietest day: 10 chats/)
    })
  })

  it.each([
    ['by week', () => {}, / – /],
    ['by day on a site that omits the answered chats', ({ site }) => site.limitToBaseContract(), /^[^–]+$/]
  ])('charts the response time of 90 days %s', async (_title, prepare, expectedText) => {
    await openMoreItem('Insights', { prepare })
    await pressButton('90 days')
    await screen.findByText('Chats per week')
    const chart = screen.getByRole('adjustable', { name: /^Response time/ })

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

    expect(chart).toHaveAccessibilityValue({ text: expectedText })
  })

  it('has no AI control on an unsupported device', async () => {
    await openMoreItem('Insights')

    await screen.findByText('Volume by topic')

    expect(screen.queryAllByText(/Explain|Campaign ideas/)).toEqual([])
  })

  it('explains the displayed figures', async () => {
    const localAI = createFakeLocalAI('available')
    const explain = jest.spyOn(localAI, 'explain')
    await openMoreItem('Insights', { prepare: ({ adapters }) => Object.assign(adapters, { localAI }) })

    await pressButton('Explain: Volume by topic')

    await screen.findByText(CANNED_TEXT.explanation)
    expect(explain.mock.calls[0][0].figures).toContainEqual({ label: 'Order', value: '64 chats' })
  })
})

describe('Automations', () => {
  it('moves a switch before the site answers', async () => {
    const { site } = await openMoreItem('Automations')
    await site.addFault({ method: 'PATCH', delayMs: 60_000 })

    fireEvent.press(await screen.findByRole('switch', { name: 'Welcome message' }))

    expect(await screen.findByRole('switch', { name: 'Welcome message', checked: false })).toBeOnTheScreen()
  })

  it('reverts a switch that the site refuses', async () => {
    const { site } = await openMoreItem('Automations')
    await site.addFault({ method: 'PATCH', statusCode: 403 })
    const ruleSwitch = await screen.findByRole('switch', { name: 'Welcome message' })

    fireEvent.press(ruleSwitch)

    await screen.findByText('Not allowed for your role')
    await waitFor(() => expect(ruleSwitch).toBeChecked())
  })

  it('shows a change that the site applied although its response was lost', async () => {
    const { site } = await openMoreItem('Automations')
    await site.addFault({ method: 'PATCH', shouldDropResponse: true })

    fireEvent.press(await screen.findByRole('switch', { name: 'Welcome message' }))

    expect(await screen.findByText(/^3 of 6 on/)).toBeOnTheScreen()
  })

  it('offers Retry in the form when the templates fail to load', async () => {
    const { site } = await openMoreItem('Automations', {
      prepare: ({ site }) => site.addFault({ pathSubstring: '/templates', statusCode: 400, requestCount: 100 })
    })
    await pressText('Ask for a review')
    await screen.findByText('Retry')
    await site.removeFaults()

    await pressButton('Retry')

    expect(await screen.findByRole('button', { name: 'Template' })).toBeOnTheScreen()
  })

  it('explains beside Save that a field is invalid', async () => {
    await openMoreItem('Automations')
    await pressButton('New rule')

    await pressButton('Save')

    expect(await screen.findByRole('alert', { name: INVALID_FORM_TEXT })).toBeOnTheScreen()
  })

  it('removes the explanation beside Save once every field is valid', async () => {
    await openMoreItem('Automations')
    await pressButton('New rule')
    await pressButton('Save')
    await screen.findByText(INVALID_FORM_TEXT)

    await typeInField('Name', 'Greeting')
    await typeInField('Message', 'Hello')

    await waitFor(() => expect(screen.queryAllByText(INVALID_FORM_TEXT).length).toBe(0))
  })

  it('shows an Agent no control that changes a rule', async () => {
    await openMoreItem('Automations', { role: 'agent' })

    await screen.findByText('Welcome message')

    expect(screen.queryAllByRole(/button|switch/, { name: /Welcome message|New rule/ })).toEqual([])
  })

  it('switches a rule of an unknown kind', async () => {
    const rule = { name: 'Receipts', trigger: 'order_paid', action: 'send_receipt', enabled: false }
    await openMoreItem('Automations', { prepare: ({ site }) => site.requestAsAdmin('POST', '/automations', rule) })

    fireEvent.press(await screen.findByRole('switch', { name: 'Receipts' }))

    expect(await screen.findByText(/^5 of 7 on/)).toBeOnTheScreen()
  })
})

describe('Activity log', () => {
  it('shows a new event on return from a chat', async () => {
    const { site } = await openMoreItem('Activity log')
    await pressText(/^Sam Ortiz replied to/)
    await site.requestAsAdmin('PATCH', '/chats/chat-1', { status: 'closed' })

    await pressButton('Back')

    expect(await screen.findByText(/^Nora Bennett closed the chat with/)).toBeOnTheScreen()
  })
})

describe('Business profile', () => {
  it('keeps the edits after a failed save', async () => {
    const { site } = await openMoreItem('Business profile')
    await site.addFault({ method: 'PUT', pathSubstring: '/business-profile', statusCode: 500 })
    await typeInField('About', 'Fresh every morning')

    await pressButton('Save')

    await screen.findByText(SERVER_ERROR_TEXT)
    expect(screen.getByLabelText('About')).toHaveDisplayValue('Fresh every morning')
  })

  it('keeps an edit when a refetch changes another field', async () => {
    const { site, getSession } = await openMoreItem('Business profile')
    await typeInField('About', 'Fresh every morning')
    const profile = await site.requestAsAdmin<object>('GET', '/business-profile')

    await site.requestAsAdmin('PUT', '/business-profile', { ...profile, email: 'orders@shop.example' })
    await getSession().client.queryClient.refetchQueries({ queryKey: ['business-profile'] })
    await screen.findByDisplayValue('orders@shop.example')
    await pressButton('Save')

    await screen.findByText('Profile saved')
    expect(await site.requestAsAdmin('GET', '/business-profile')).toMatchObject({
      about: 'Fresh every morning',
      email: 'orders@shop.example'
    })
  })

  it('uploads a new photo once when the save is retried', async () => {
    const { site, adapters } = await openMoreItem('Business profile')
    await site.addFault({ method: 'PUT', pathSubstring: '/business-profile', statusCode: 500 })
    adapters.media.filePicker.selectFiles([{ fileName: 'storefront.jpg', mime: 'image/jpeg' }])
    await pressButton('Change photo')
    await pressText('Photo from gallery')
    await pressButton('Save')
    await screen.findByText(SERVER_ERROR_TEXT)

    await pressButton('Save')

    await screen.findByText('Profile saved')
    const { items } = await site.requestAsAdmin<Page<Media>>('GET', '/media')
    const { photo } = await site.requestAsAdmin<{ photo: Media }>('GET', '/business-profile')
    expect(items.filter(({ fileName }) => fileName === 'storefront.jpg')).toMatchObject([photo])
  })

  it('asks before leaving with changes', async () => {
    await openMoreItem('Business profile')
    await typeInField('About', 'Fresh every morning')
    await screen.findByText('Save')

    await pressButton('Back')

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
  })
})
