import type { RewriteInput, RewriteStyle, TranslateInput } from '@/adapters/local-ai'

import { parseOutput, textOutputSchema } from '../schemas/output.schema'
import type { GenerateText } from '../utils/generation-queue'
import { getOutputLanguageName } from '../utils/languages'
import { createRequest } from '../utils/prompt'
import { splitByTokenBudget, truncateToTokenBudget } from '../utils/token-budget'

/** Gemini Nano's output can be limited to 256 tokens, and a translation can be longer than its source. */
const SEGMENT_TOKEN_BUDGET = 150

const REWRITE_TASKS: Record<RewriteStyle, string> = {
  polite: 'Rewrite the message so that it is warmer and more polite.',
  shorter: 'Rewrite the message in fewer words.',
  formal: 'Rewrite the message in a formal, professional tone.',
  spelling: 'Correct the spelling, grammar and punctuation of the message, and change nothing else.'
}
const PRESERVATION_RULE = 'Do not answer the message. Keep its meaning, names, numbers, links and emoji.'

/** Transforms `text` one segment at a time, and keeps the whitespace between segments. */
async function transformText(
  generateText: GenerateText,
  text: string,
  task: string,
  sample: string = ''
): Promise<string> {
  let result = ''
  for (const segment of splitByTokenBudget(text, SEGMENT_TOKEN_BUDGET)) {
    const message = segment.trim()
    if (message === '') {
      result += segment
      continue
    }
    const output = await generateText(
      createRequest({ task: `${task} ${PRESERVATION_RULE}`, data: { sample, message } })
    )
    result += segment.replace(message, () => parseOutput(textOutputSchema, output))
  }
  return result.trim()
}

export function rewriteText(generateText: GenerateText, { text, style }: RewriteInput): Promise<string> {
  return transformText(generateText, text, `${REWRITE_TASKS[style]} Write in the language of the message.`)
}

export function translateText(generateText: GenerateText, { text, target }: TranslateInput): Promise<string> {
  if ('language' in target) {
    return transformText(generateText, text, `Translate the message into ${getOutputLanguageName(target.language)}.`)
  }
  const task = 'Translate the message into the language that the sample is written in. Do not translate the sample.'
  return transformText(generateText, text, task, truncateToTokenBudget(target.sampleText, SEGMENT_TOKEN_BUDGET))
}
