import { randomUUID } from 'node:crypto'

import type { Media } from '@/features/media/schemas/media.schema'

import { assertRule, requirePermission, requireSample } from '../assertions'
import type { Check, CheckContext, CheckGroup } from '../check'
import { assertSuccess } from '../contract-client'
import { assertErrorResponse } from '../error-response'

/** Uploads a text file with `fields`, passes its record to `checkFile`, and deletes it. */
export async function checkTemporaryUpload(
  { client, user }: CheckContext,
  fields: Record<string, string>,
  checkFile: (media: Media) => Promise<void> | void
): Promise<void> {
  requirePermission(user, 'deleteMedia')
  const body = new FormData()
  for (const [name, value] of Object.entries(fields)) body.append(name, value)
  body.append('file', new Blob(['Shopbell site check'], { type: 'text/plain' }), 'site-check.txt')
  const media = await client.fetchBody('POST /media', { body })
  try {
    await checkFile(media)
  } finally {
    const response = await client.sendRequest('DELETE /media/:id', { id: media.id })
    // A repeated upload has the same ID, so its file may already be deleted.
    if (response.status !== 404) assertSuccess('DELETE /media/:id', response)
  }
}

const URL_CHECKS = (['url', 'thumbnailUrl'] as const).map((field): Check => ({
  title: `GET of a file's ${field} succeeds with the token and fails without it`,
  async run({ client, user }) {
    requirePermission(user, 'useMediaLibrary')
    const { items } = await client.fetchBody('GET /media')
    const candidates = items.filter((item) => item[field] !== null)
    const sample = candidates.find(({ chatId }) => chatId !== null) ?? candidates[0]
    const url = requireSample(sample?.[field], `file with a ${field}`)
    assertSuccess('GET /media/:id/content', await client.sendRequest('GET /media/:id/content', { url }))
    const { status } = await client.sendRequest('GET /media/:id/content', { url, headers: { Authorization: null } })
    assertRule(status >= 400, {
      field: `${field} status without a token`,
      received: status,
      fix: 'Serve files through the plugin, which checks the token, and not from a public directory.'
    })
  }
}))

export const FILE_CHECKS: CheckGroup = {
  checks: [
    ...URL_CHECKS,
    {
      title: 'POST /media answers 422 without a body',
      run: async ({ client }) => assertErrorResponse(await client.sendRequest('POST /media'), 422)
    }
  ],
  chatChecks: [
    {
      title: 'POST /media stores a repeated clientUploadId once',
      run(context) {
        const fields = { clientUploadId: randomUUID() }
        return checkTemporaryUpload(context, fields, (original) =>
          checkTemporaryUpload(context, fields, ({ id }) =>
            assertRule(id === original.id, {
              field: 'id',
              received: id,
              fix: `Return the stored file, ${original.id}.`
            })
          )
        )
      }
    }
  ]
}
