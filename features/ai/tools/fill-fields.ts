import type { FillInput } from '@/adapters/local-ai'

import { textOutputSchema } from '../schemas/output.schema'
import type { GenerateText } from '../utils/generation-queue'
import { createRequest, formatRecentTranscript, omitNotes } from '../utils/prompt'

const TASK =
  'A business is sending this customer a message template. Reply with the few words that belong in the blank ___ of ' +
  'the template, copied exactly from the chat or the customer name. If they do not contain the value, reply with ?'
const MAX_VALUE_LENGTH = 120
/** A number with its separators, a word in a cased script, or any other single character. */
const TOKEN_PATTERN = /\d+(?:[.,:/]\d+)+|[\p{Lu}\p{Ll}\d]+|\S/gu

/** Puts a space around every token, so that `includes` matches whole tokens only: "45" is not in "4512" or "45.12". */
function normalizeTokens(text: string): string {
  return ` ${text.normalize('NFC').toLowerCase().match(TOKEN_PATTERN)?.join(' ') ?? ''} `
}

function isQuotedFrom(value: string, sourceTexts: string[]): boolean {
  if (value.length > MAX_VALUE_LENGTH || !/[\p{L}\d]/u.test(value)) return false
  return sourceTexts.some((sourceText) => normalizeTokens(sourceText).includes(normalizeTokens(value)))
}

/** Asks for one field at a time, and keeps a value only if it occurs word for word in the chat or the contact's name. */
export async function fillFields(
  generateText: GenerateText,
  { transcript, contactName, fields }: FillInput
): Promise<Record<string, string>> {
  const entries = omitNotes(transcript)
  const sourceTexts = [contactName, ...entries.flatMap((entry) => [entry.authorName, entry.text])].filter(
    (text) => text !== null
  )
  const data = { 'customer name': contactName ?? '', chat: formatRecentTranscript(entries) }

  const values: Record<string, string> = {}
  for (const { key, context } of fields) {
    const output = await generateText(createRequest({ task: TASK, data: { ...data, template: context } }))
    const value = textOutputSchema.catch('').parse(output).replace(/\s+/g, ' ').replace(/\.$/, '')
    if (isQuotedFrom(value, sourceTexts)) values[key] = value
  }
  return values
}
