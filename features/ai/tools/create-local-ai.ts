import type { LanguageModel } from '@/adapters/language-model'
import type { AiAvailability, LocalAI } from '@/adapters/local-ai'

import { extractEntities } from '../utils/extract-entities'
import { createGenerationQueue, type GenerateText } from '../utils/generation-queue'
import { classifyTopic } from './classify-topic'
import { describeImage } from './describe-image'
import { explainFigures } from './explain-figures'
import { fillFields } from './fill-fields'
import { suggestReplies } from './suggest-replies'
import { summarizeChat } from './summarize-chat'
import { rewriteText, translateText } from './transform-text'

/** Phones with a system model have 8 GB of memory or more, and report less than is installed. */
const MIN_MEMORY_BYTES = 6 * 1024 ** 3

async function getAvailability(model: LanguageModel): Promise<AiAvailability> {
  const { isPhysicalDevice, totalMemoryBytes } = await model.getDeviceCapabilities()
  if (!isPhysicalDevice) return 'emulator'
  if (totalMemoryBytes < MIN_MEMORY_BYTES) return 'lowMemory'
  return model.getStatus()
}

export function createLocalAI(model: LanguageModel): LocalAI {
  const queue = createGenerationQueue(model)

  function bindSignal(signal: AbortSignal): GenerateText {
    return (request) => queue.enqueueRequest(request, signal)
  }

  return {
    getAvailability: () => getAvailability(model),
    downloadModel: model.downloadModel,
    suggest: (input, signal) => suggestReplies(bindSignal(signal), input),
    summarize: (input, signal) => summarizeChat(bindSignal(signal), input),
    rewrite: (input, signal) => rewriteText(bindSignal(signal), input),
    translate: (input, signal) => translateText(bindSignal(signal), input),
    classify: (transcript, signal) => classifyTopic(bindSignal(signal), transcript),
    extract: extractEntities,
    describe: async (input, signal) =>
      describeImage(bindSignal(signal), input, await model.recognizeImage(input.imageUri)),
    fill: (input, signal) => fillFields(bindSignal(signal), input),
    explain: (input, signal) => explainFigures(bindSignal(signal), input)
  }
}
