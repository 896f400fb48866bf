import type { SummarizeInput, Summary } from '@/adapters/local-ai'

import { listOutputSchema, parseOutput } from '../schemas/output.schema'
import type { GenerateText } from '../utils/generation-queue'
import { getOutputLanguageName } from '../utils/languages'
import { createRequest, splitTranscript } from '../utils/prompt'

/** Each chunk takes the model several seconds, so a very long chat is summarised from its newest chunks. */
const MAX_CHUNK_COUNT = 6
const MAX_POINT_COUNT = 5

/** Reads the chat one chunk at a time, oldest first, and carries the summary so far into each request. */
export async function summarizeChat(
  generateText: GenerateText,
  { transcript, language }: SummarizeInput
): Promise<Summary> {
  const chunks = splitTranscript(transcript).slice(-MAX_CHUNK_COUNT)
  const task =
    `Summarise this customer chat for a team member who is taking it over, in ${getOutputLanguageName(language)}. ` +
    `Write at most ${MAX_POINT_COUNT} short sentences, one per line: what the customer wants, what was agreed and ` +
    'what is still open. Keep names, order numbers, amounts and dates exact. ' +
    'If a summary of earlier messages is given, keep the facts in it that still matter.'

  let points: string[] = []
  for (const lines of chunks) {
    const data = { 'summary of earlier messages': points.join('\n'), chat: lines.join('\n') }
    points = parseOutput(listOutputSchema, await generateText(createRequest({ task, data })))
  }
  return { points, messageCount: chunks.flat().length }
}
