import axios from 'axios'

import { currentUserSchema } from '@/features/accounts/schemas/team.schema'
import { automationSchema } from '@/features/automations/schemas/automation.schema'
import { chatChangesSchema, chatCountsSchema, chatSchema } from '@/features/chats/schemas/chat.schema'
import { insightsSchema } from '@/features/insights/schemas/insights.schema'
import { mediaPageSchema } from '@/features/media/schemas/media.schema'
import { messagePageSchema } from '@/features/messages/schemas/message.schema'
import { searchResultsSchema } from '@/features/search/schemas/search.schema'
import { renderedTemplateSchema, templateSchema } from '@/features/templates/schemas/template.schema'
import { createPageSchema } from '@/lib/schemas'

import { createChat } from '../helpers/records'
import { startServices } from '../helpers/services'

const ENUM_FIELDS = ['status', 'type', 'headerType', 'direction', 'topic', 'role', 'trigger', 'action']
const CHAT_WITHOUT_OFFSET = { ...createChat(), lastMessageAt: '2027-01-09T10:30:00' }

/** A JSON replacer that spells values as a PHP plugin on MySQL does. */
function respellValue(key, value) {
  if (typeof value === 'number') return String(value)
  if (typeof value === 'boolean') return Number(value)
  return typeof value === 'string' && ENUM_FIELDS.includes(key) ? value.toUpperCase() : value
}

it.each([
  ['/me', currentUserSchema],
  ['/chats', createPageSchema(chatSchema)],
  ['/chats/counts', chatCountsSchema],
  ['/chats/changes', chatChangesSchema],
  ['/chats/chat-1/messages', messagePageSchema],
  ['/chats/chat-10/messages', messagePageSchema],
  ['/templates', createPageSchema(templateSchema)],
  ['/media', mediaPageSchema],
  ['/automations', createPageSchema(automationSchema)],
  ['/search?query=order', searchResultsSchema],
  ['/insights?dayCount=7&timeZone=UTC', insightsSchema]
])('reads the PHP spelling of %s like the clean response', async (path, schema) => {
  const { site } = await startServices({ role: null })
  const body = await site.requestAsAdmin('GET', path)

  const respelledBody = JSON.parse(JSON.stringify(body, respellValue))

  expect(schema.parse(respelledBody)).toEqual(schema.parse(body))
})

it('reads template parameters that return as arrays', () => {
  const parameters = { templateId: 7, header: [], body: { 1: 'Maya' }, buttons: ['4512'] }

  expect(renderedTemplateSchema.parse({ parameters }).parameters).toEqual({
    templateId: '7',
    header: {},
    body: { 1: 'Maya' },
    buttons: { 0: '4512' }
  })
})

it('pairs with a site whose user IDs are numbers', async () => {
  async function rewriteUserId(request) {
    const response = await axios.getAdapter('http')(request)
    return { ...response, data: response.data.replace('"userId":"admin"', '"userId":1') }
  }

  const { getAccounts } = await startServices({ config: { httpOptions: { adapter: rewriteUserId } } })

  expect(getAccounts()).toMatchObject([
    { userId: '1', siteProfile: { capabilities: expect.arrayContaining(['method_override']) } }
  ])
})

describe('a list whose every item is invalid', () => {
  it('fails and names the field, instead of looking empty', async () => {
    const { site, getSession } = await startServices()
    await site.addFault({ pathSubstring: 'filter=open', body: { items: [CHAT_WITHOUT_OFFSET] } })

    const page = getSession().client.request({
      path: '/chats',
      params: { filter: 'open' },
      schema: createPageSchema(chatSchema)
    })

    await expect(page).rejects.toMatchObject({ defect: { type: 'invalid_field', field: 'lastMessageAt' } })
  })

  it('still returns its sync cursor', async () => {
    const { site, getSession } = await startServices()
    await site.addFault({ pathSubstring: 'cursor=first', body: { items: [CHAT_WITHOUT_OFFSET], cursor: 'second' } })

    const changes = getSession().client.request({
      path: '/chats/changes',
      params: { cursor: 'first' },
      schema: chatChangesSchema
    })

    expect(await changes).toMatchObject({ items: [], cursor: 'second' })
  })
})
