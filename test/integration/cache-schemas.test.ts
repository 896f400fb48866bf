import * as z from 'zod'

import { CHAT_BUCKET_FORMAT } from '@/features/chats/store/chat-records'
import { HISTORY_FORMAT } from '@/features/messages/store/message-records'
import { hashText } from '@/lib/text/hash-text'

import format1Cache from '../fixtures/storage-format-1-cache.json'

/** Returns the structure of `schema` as text. It cannot see a schema that is used only inside a `transform`. */
function describeSchema(schema: z.ZodType): string {
  return JSON.stringify(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))
}

describe.each([
  ['CHAT_BUCKET_FORMAT', CHAT_BUCKET_FORMAT],
  ['HISTORY_FORMAT', HISTORY_FORMAT]
])('%s', (_name, { schema, schemaVersion }) => {
  // After a change of the schema, set `schemaVersion` to the expected value. The app then validates older records.
  it('has the hash of its schema as schemaVersion', () => {
    expect(schemaVersion).toBe(hashText(describeSchema(schema)))
  })

  // A part that the description shows as `{}` could gain a field without a change of the hash.
  it('has no part that the hash does not cover', () => {
    expect(describeSchema(schema)).not.toMatch(/(?<!"default":)\{\}/)
  })
})

describe('a stored history with messages of every type', () => {
  const history = HISTORY_FORMAT.schema.parse(format1Cache['cache:florist-account:messages:chat-10'])
  const storedJson = JSON.stringify(HISTORY_FORMAT.encode(history))

  it('omits the fields that have their default value', () => {
    expect(storedJson).not.toContain('"order":null')
  })

  it('is decoded whole', () => {
    expect(HISTORY_FORMAT.decode(JSON.parse(storedJson))).toEqual(history)
  })

  it('is parsed whole by the schema, as after an update of the app', () => {
    expect(HISTORY_FORMAT.schema.parse(JSON.parse(storedJson))).toEqual(history)
  })
})
