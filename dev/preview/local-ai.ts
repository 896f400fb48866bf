import * as z from 'zod'

import type { AiAvailability, LocalAI } from '@/adapters/local-ai'
import { AiError } from '@/features/ai/utils/ai-error'
import { extractEntities } from '@/features/ai/utils/extract-entities'

import * as samples from './local-ai-samples'

const RESPONSE_DELAY_MS = 400
const SLOW_RESPONSE_DELAY_MS = 20_000

const modeSchema = z
  .enum(['available', 'slow', 'failing', 'downloadable', 'disabled', 'unsupportedDevice'])
  .catch('available')

/** A browser has no system model, so the preview answers with sample text. `?ai=<mode>` shows the other states. */
export function createPreviewLocalAI(): LocalAI {
  const mode = modeSchema.parse(new URLSearchParams(window.location.search).get('ai'))
  let availability: AiAvailability = mode === 'slow' || mode === 'failing' ? 'available' : mode

  async function delayResult<Result>(result: Result): Promise<Result> {
    await new Promise((resolve) => setTimeout(resolve, mode === 'slow' ? SLOW_RESPONSE_DELAY_MS : RESPONSE_DELAY_MS))
    if (mode === 'failing') throw new AiError('busy')
    return result
  }

  return {
    getAvailability: async () => availability,
    downloadModel: async () => {
      availability = await delayResult('available')
    },
    suggest: (input) => delayResult(samples.getSuggestions(input)),
    summarize: (input) => delayResult(samples.getSummary(input)),
    rewrite: (input) => delayResult(samples.getRewrite(input)),
    translate: (input) => delayResult(samples.getTranslation(input)),
    classify: (transcript) => delayResult(samples.getTopic(transcript)),
    extract: extractEntities,
    describe: () => delayResult(samples.IMAGE_DESCRIPTION),
    fill: (input) => delayResult(samples.getFieldValues(input)),
    explain: (input) => delayResult(samples.getExplanation(input))
  }
}
