import type { LibraryItem, LibrarySource } from '@/features/media/schemas/media.schema'

import { assertRule, requirePermission, requireSample } from '../../assertions'
import type { CheckContext, CheckGroup } from '../../check'
import { checkTemporaryUpload } from '../files'

async function fetchFiles({ client, user }: CheckContext, source: LibrarySource): Promise<LibraryItem[]> {
  requirePermission(user, 'useMediaLibrary')
  return (await client.fetchBody('GET /media', { query: { source } })).items
}

export const MEDIA_SOURCES_CHECKS: CheckGroup = {
  checks: [
    {
      title: "GET /media?source=library lists no chat's file",
      async run(context) {
        for (const [index, { chatId }] of (await fetchFiles(context, 'library')).entries()) {
          assertRule(chatId === null, {
            field: `items[${index}].chatId`,
            received: chatId,
            fix: "List a chat's file only under source=chats."
          })
        }
      }
    },
    {
      title: 'GET /media?source=chats names a contact and a visible chat for each file',
      async run(context) {
        const files = await fetchFiles(context, 'chats')
        requireSample(files[0], 'file in a chat')
        for (const [index, file] of files.entries()) {
          for (const name of ['chatId', 'contactName'] as const) {
            assertRule(file[name] !== null, {
              field: `items[${index}].${name}`,
              received: null,
              fix: `Set ${name} on each file of a chat.`
            })
          }
        }
        for (const id of new Set(files.flatMap(({ chatId }) => chatId ?? []))) {
          const { status } = await context.client.sendRequest('GET /chats/:id', { id })
          assertRule(status === 200, {
            field: 'items[].chatId',
            received: id,
            fix: 'List only the files of chats that the user sees.'
          })
        }
      }
    }
  ],
  chatChecks: [
    {
      title: 'POST /media with a chatId keeps the file out of the library',
      run: (context) =>
        checkTemporaryUpload(context, { chatId: context.chatId }, async (media) => {
          const isShared = (await fetchFiles(context, 'library')).some(({ id }) => id === media.id)
          assertRule(!isShared, {
            field: 'GET /media?source=library items[].id',
            received: media.id,
            fix: "Store the upload's chatId, and list the file only with that chat."
          })
        })
    }
  ]
}
