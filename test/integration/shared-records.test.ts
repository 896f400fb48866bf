import { AUTOMATIONS_ENDPOINT, deleteAutomation } from '@/features/automations/api/automations.api'
import { updateBusinessProfile } from '@/features/business-profile/api/business-profile.api'
import { createContact } from '@/features/contacts/api/contacts.api'
import { deleteSavedReply, SAVED_REPLIES_ENDPOINT } from '@/features/saved-replies/api/saved-replies.api'
import { createRecordSaver } from '@/lib/network/shared-records'

import { startServices } from '../helpers/services'

const REPLY = { shortcut: 'parking', text: 'Behind the shop' }
const RULE = {
  name: 'Greeting',
  trigger: 'new_chat',
  triggerValue: null,
  action: 'send_text',
  actionValue: 'Hello',
  enabled: true
}

async function startClient(options = {}) {
  const { site, getSession } = await startServices({ siteData: { chatCount: 0 }, ...options })
  return { site, client: getSession().client }
}

async function loseResponse(site, path, sendRequest) {
  await site.addFault({ method: 'POST', pathSubstring: path, shouldDropResponse: true })
  await expect(sendRequest()).rejects.toMatchObject({ kind: 'unreachable' })
}

describe.each([
  {
    endpoint: SAVED_REPLIES_ENDPOINT,
    deleteRecord: deleteSavedReply,
    fields: REPLY,
    ownChange: { shortcut: 'cars' },
    teammateChange: { text: 'Across the road' }
  },
  {
    endpoint: AUTOMATIONS_ENDPOINT,
    deleteRecord: deleteAutomation,
    fields: RULE,
    ownChange: { name: 'Welcome' },
    teammateChange: { actionValue: 'Good morning', enabled: false }
  }
])('$endpoint.path', ({ endpoint, deleteRecord, fields, ownChange, teammateChange }) => {
  const { path } = endpoint

  async function openForm(options) {
    const { site, client } = await startClient(options)
    const { items: initialRecords } = await site.requestAsAdmin('GET', path)

    async function getAddedRecords() {
      const { items } = await site.requestAsAdmin('GET', path)
      return items.filter((record) => !initialRecords.some(({ id }) => id === record.id))
    }
    return { site, client, getAddedRecords, saveRecord: createRecordSaver(client, endpoint, initialRecords) }
  }

  it("keeps a teammate's change to another field", async () => {
    const { site, saveRecord, getAddedRecords } = await openForm()
    const original = await site.requestAsAdmin('POST', path, fields)
    await site.requestAsAdmin('PATCH', `${path}/${original.id}`, teammateChange)

    await saveRecord({ original, edited: { ...fields, ...ownChange } })

    expect(await getAddedRecords()).toEqual([{ ...original, ...teammateChange, ...ownChange }])
  })

  describe.each([
    ['unchanged', fields],
    ['edited', { ...fields, ...ownChange }]
  ])('with %s fields', (_description, edited) => {
    it.each([
      ['honours', {}],
      ['does not know', { prepare: ({ site }) => site.limitToBaseContract() }]
    ])('creates one record after a lost response from a site that %s clientRequestId', async (_behavior, options) => {
      const { site, saveRecord, getAddedRecords } = await openForm(options)
      await loseResponse(site, path, () => saveRecord({ edited: fields }))

      await saveRecord({ edited })

      expect(await getAddedRecords()).toMatchObject([edited])
      expect(await site.getUnknownRequests()).toEqual([])
    })

    it('saves a deleted record as new', async () => {
      const { site, saveRecord, getAddedRecords } = await openForm()
      const original = await site.requestAsAdmin('POST', path, fields)
      await site.requestAsAdmin('DELETE', `${path}/${original.id}`)

      await saveRecord({ original, edited })

      expect(await getAddedRecords()).toMatchObject([edited])
    })
  })

  it('creates one record by clientRequestId when the list does not show the first attempt yet', async () => {
    const { site, saveRecord, getAddedRecords } = await openForm()
    await loseResponse(site, path, () => saveRecord({ edited: fields }))
    await site.addFault({ method: 'GET', pathSubstring: path, statusCode: 200, body: { items: [] } })

    await saveRecord({ edited: fields })

    expect(await getAddedRecords()).toMatchObject([fields])
  })

  it('deletes a deleted record without an error', async () => {
    const { client } = await startClient()

    await expect(deleteRecord(client, 'deleted-id')).resolves.toBeUndefined()
  })
})

it("saves a rule's text together with its action", async () => {
  const { site, client } = await startClient()
  const original = await site.requestAsAdmin('POST', '/automations', RULE)
  await site.requestAsAdmin('PATCH', `/automations/${original.id}`, { action: 'assign', actionValue: 'agent' })

  const saved = await createRecordSaver(
    client,
    AUTOMATIONS_ENDPOINT
  )({ original, edited: { ...RULE, actionValue: 'Hi' } })

  expect(saved).toMatchObject({ action: 'send_text', actionValue: 'Hi' })
})

it("does not overwrite a teammate's identical reply after a refused attempt", async () => {
  const { site, client } = await startClient()
  const saveRecord = createRecordSaver(client, SAVED_REPLIES_ENDPOINT)
  const teammateReply = await site.requestAsAdmin('POST', '/saved-replies', REPLY)
  await expect(saveRecord({ edited: REPLY })).rejects.toMatchObject({ code: 'duplicate_shortcut' })

  const saved = await saveRecord({ edited: { ...REPLY, shortcut: 'cars' } })

  expect(saved.id).not.toBe(teammateReply.id)
})

it("merges a profile change with a teammate's", async () => {
  const { site, client } = await startClient()
  const profile = await site.requestAsAdmin('GET', '/business-profile')
  await site.requestAsAdmin('PUT', '/business-profile', { ...profile, email: 'orders@shop.example' })

  const saved = await updateBusinessProfile(client, { about: 'Fresh every morning' })

  expect(saved).toMatchObject({
    about: 'Fresh every morning',
    email: 'orders@shop.example',
    photoMediaId: profile.photoMediaId
  })
})

it('returns the contact that an attempt with a lost response created', async () => {
  const { site, client } = await startClient()
  const contact = { name: 'Ida Berg', phone: '+12025550190' }
  await loseResponse(site, '/contacts', () => createContact(client, contact))

  expect(await createContact(client, contact)).toMatchObject(contact)
})
