import { assertRule, requirePermission, requireSample } from '../../assertions'
import type { CheckGroup } from '../../check'

const TEST_NOTE = 'Shopbell site check.\nThis note is temporary. 🌷'

export const CONTACT_DETAILS_CHECKS: CheckGroup = {
  checks: [
    {
      title: 'GET /contacts has createdAt',
      async run({ client }) {
        const { createdAt } = requireSample((await client.fetchBody('GET /contacts')).items[0], 'contact')
        assertRule(createdAt !== null, {
          field: 'items[0].createdAt',
          received: createdAt,
          fix: 'Send the time at which the contact was created.',
          isOptional: true
        })
      }
    }
  ],
  chatChecks: [
    {
      title: "PATCH /contacts/:id changes only the note, also in the contact's chat",
      async run({ client, user, chatId }) {
        requirePermission(user, 'editContacts')
        const { contact, revision } = await client.fetchBody('GET /chats/:id', { id: chatId })
        const { id, name, note } = contact
        try {
          await client.fetchBody('PATCH /contacts/:id', { id, body: { note: TEST_NOTE } })
          const chat = await client.fetchBody('GET /chats/:id', { id: chatId })
          assertRule(chat.contact.note === TEST_NOTE, {
            field: 'contact.note',
            received: chat.contact.note,
            fix: "Store the note as it is, and send it in the chat's contact."
          })
          assertRule(chat.contact.name === name, {
            field: 'contact.name',
            received: chat.contact.name,
            fix: 'Keep each field that the request omits.'
          })
          assertRule(chat.revision > revision, {
            field: 'revision',
            received: chat.revision,
            fix: "Raise the chat's revision when its contact changes."
          })
        } finally {
          await client.fetchBody('PATCH /contacts/:id', { id, body: { name, note } })
        }
      }
    }
  ]
}
