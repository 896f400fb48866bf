import type { AiAvailability, LocalAI } from '@/adapters/local-ai'
import { extractEntities } from '@/features/ai/utils/extract-entities'

export const CANNED_TEXT = {
  suggestion: 'Canned suggestion',
  summary: 'Canned summary',
  rewrite: 'Canned rewrite',
  translation: 'Canned translation',
  description: 'Canned description',
  fieldValue: 'Canned value',
  explanation: 'Canned explanation'
}

/** Unavailable by default, so that only the tests of the AI tools render them. */
export function createFakeLocalAI(initialAvailability: AiAvailability = 'unsupportedDevice'): LocalAI {
  let availability = initialAvailability

  return {
    getAvailability: async () => availability,
    downloadModel: async () => {
      availability = 'available'
    },
    suggest: async () => [CANNED_TEXT.suggestion],
    summarize: async ({ transcript }) => ({ points: [CANNED_TEXT.summary], messageCount: transcript.length }),
    rewrite: async () => CANNED_TEXT.rewrite,
    translate: async () => CANNED_TEXT.translation,
    classify: async () => 'booking',
    extract: extractEntities,
    describe: async () => CANNED_TEXT.description,
    fill: async ({ fields }) => Object.fromEntries(fields.map(({ key }) => [key, CANNED_TEXT.fieldValue])),
    explain: async () => [CANNED_TEXT.explanation]
  }
}
