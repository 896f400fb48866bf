import type { Transcript } from '@/adapters/local-ai'
import type { Topic } from '@/types/topic'

import { parseOutput, topicOutputSchema } from '../schemas/output.schema'
import type { GenerateText } from '../utils/generation-queue'
import { createRequest, formatRecentTranscript } from '../utils/prompt'

const TASK = `Label this customer chat with exactly one of these words:
complaint: the customer is unhappy or reports a problem
booking: making or changing an appointment or reservation
order: buying something, or changing or tracking a purchase
question: asking for information
other: anything else, such as a greeting or thanks`

export async function classifyTopic(generateText: GenerateText, transcript: Transcript): Promise<Topic> {
  const request = createRequest({ task: TASK, data: { chat: formatRecentTranscript(transcript) } })
  return parseOutput(topicOutputSchema, await generateText(request))
}
