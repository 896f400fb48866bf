import type { ExplainInput } from '@/adapters/local-ai'

import { listOutputSchema, parseOutput } from '../schemas/output.schema'
import type { GenerateText } from '../utils/generation-queue'
import { getOutputLanguageName } from '../utils/languages'
import { createRequest } from '../utils/prompt'
import { INPUT_TOKEN_BUDGET, truncateToTokenBudget } from '../utils/token-budget'

const TASKS: Record<ExplainInput['kind'], string> = {
  chart:
    "Explain these figures from a business's customer inbox to its owner in plain words. Write three short " +
    'sentences: the overall result, what stands out, and one thing the team could do.',
  campaignIdeas:
    'Suggest three message campaigns that a business could send its customers, based on these figures from its ' +
    'inbox. Write one sentence for each, naming the figure behind it.'
}

export async function explainFigures(
  generateText: GenerateText,
  { kind, title, figures, language }: ExplainInput
): Promise<string[]> {
  const task = `${TASKS[kind]} Write in ${getOutputLanguageName(language)}, one sentence per line. Use only the numbers given.`
  const table = [title, ...figures.map(({ label, value }) => `${label}: ${value}`)].join('\n')
  const data = { figures: truncateToTokenBudget(table, INPUT_TOKEN_BUDGET) }
  const output = await generateText(createRequest({ task, data, mode: kind === 'chart' ? 'exact' : 'creative' }))
  return parseOutput(listOutputSchema, output)
}
