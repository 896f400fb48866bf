import type { SavedReply } from '@/features/saved-replies/schemas/saved-reply.schema'

import { assertRule, requireSample } from '../../assertions'
import type { CheckGroup } from '../../check'

function hasFiles({ mediaIds, media }: SavedReply): boolean {
  return mediaIds.length > 0 || media.length > 0
}

export const SAVED_REPLY_MEDIA_CHECKS: CheckGroup = {
  checks: [
    {
      title: 'GET /saved-replies has the media record of each file, in order',
      async run({ client }) {
        const { items } = await client.fetchBody('GET /saved-replies')
        requireSample(items.find(hasFiles), 'saved reply with a file')
        for (const [index, { mediaIds, media }] of items.entries()) {
          const recordIds = media.map(({ id }) => id)
          const violation = { field: `items[${index}].media`, received: recordIds }
          assertRule(recordIds.join() === mediaIds.filter((id) => recordIds.includes(id)).join(), {
            ...violation,
            fix: 'List only the records of mediaIds, in their order.'
          })
          assertRule(recordIds.length === mediaIds.length, {
            ...violation,
            fix: 'Add the record of each ID in mediaIds, unless its file has been deleted.',
            isOptional: true
          })
        }
      }
    }
  ]
}
