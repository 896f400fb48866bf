import type { SuggestInput } from '@/adapters/local-ai'

import { listOutputSchema, parseOutput } from '../schemas/output.schema'
import type { GenerateText } from '../utils/generation-queue'
import { getEnglishLanguageName } from '../utils/languages'
import { createRequest, formatRecentTranscript, omitNotes } from '../utils/prompt'

const SUGGESTION_COUNT = 3

function findNumbers(text: string): string[] {
  return text.match(/\d+/g) ?? []
}

/** A reply that contains a number which the chat does not is dropped: it would be an invented price or time. */
export async function suggestReplies(
  generateText: GenerateText,
  { transcript, language }: SuggestInput
): Promise<string[]> {
  const chat = formatRecentTranscript(omitNotes(transcript))
  if (chat === '') return []
  const languageName = getEnglishLanguageName(language ?? '') ?? "the customer's language"
  const task =
    `You help a business's team answer a customer. Write ${SUGGESTION_COUNT} different messages that the team could ` +
    `send next in this chat, in ${languageName}, one per line, each under 15 words. ` +
    'Do not state a price, date, stock level or policy that the chat does not contain.'

  const output = await generateText(createRequest({ task, data: { chat }, mode: 'creative' }))
  const knownNumbers = new Set(findNumbers(chat))
  return parseOutput(listOutputSchema, output)
    .filter((reply) => findNumbers(reply).every((number) => knownNumbers.has(number)))
    .slice(0, SUGGESTION_COUNT)
}
