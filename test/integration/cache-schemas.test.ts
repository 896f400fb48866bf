import { chatBucketSchema } from '@/features/chats/store/chat-records'
import { storedHistorySchema } from '@/features/messages/schemas/stored-history.schema'
import { describeSchema } from '@/lib/storage/versioned-cache'

// A part that the description shows as `{}` could gain a field without a change of the cache's version.
it.each([
  ['chats', chatBucketSchema],
  ['messages', storedHistorySchema]
])('derives the version of the cached %s from every part of their schema', (_name, schema) => {
  expect(describeSchema(schema)).not.toMatch(/(?<!"default":)\{\}/)
})
