import * as z from 'zod'

import { TOPICS } from '@/types/topic'

import { AiError } from '../utils/ai-error'

/** Small models add these although the instructions forbid them. */
const WRAPPER_PATTERN = /<\/?data[^>]*>|^```\w*$/gm
const LIST_MARKER_PATTERN = /^(?:[-*•]|\d\d?[.)])\s+/
const ENCLOSING_QUOTES_PATTERN = /^["“]([^"“”]*)["”]$/

function parseListItems(text: string): string[] {
  const items = text
    .split('\n')
    .map((line) => line.replaceAll('**', '').trim().replace(LIST_MARKER_PATTERN, ''))
    .map((line) => line.replace(ENCLOSING_QUOTES_PATTERN, '$1'))
    .filter((line) => line !== '' && !line.endsWith(':'))
  return [...new Set(items)]
}

export const textOutputSchema = z
  .string()
  .transform((text) => text.replace(WRAPPER_PATTERN, '').trim().replace(ENCLOSING_QUOTES_PATTERN, '$1'))
  .pipe(z.string().min(1))

export const listOutputSchema = textOutputSchema.transform(parseListItems).pipe(z.array(z.string()).min(1))

export const topicOutputSchema = textOutputSchema
  .transform((text) => new RegExp(`\\b(?:${TOPICS.join('|')})\\b`).exec(text.toLowerCase())?.[0])
  .pipe(z.enum(TOPICS))

export function parseOutput<Output>(schema: z.ZodType<Output>, output: string): Output {
  const result = schema.safeParse(output)
  if (!result.success) throw new AiError('invalidOutput', { cause: result.error })
  return result.data
}
