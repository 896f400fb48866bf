import type { GenerationRequest, LanguageModel } from '@/adapters/language-model'

type CreateOutput = (request: GenerationRequest) => string | Promise<string>

/** An available system model that records its requests and answers each with `createOutput`. */
export function createFakeLanguageModel(createOutput: CreateOutput): LanguageModel & { requests: GenerationRequest[] } {
  const requests: GenerationRequest[] = []
  let rejectRunningRequest: ((error: Error) => void) | undefined

  return {
    requests,
    getDeviceCapabilities: async () => ({ isPhysicalDevice: true, totalMemoryBytes: 8e9 }),
    getStatus: async () => 'available',
    downloadModel: async () => {},
    recognizeImage: async () => null,
    generateText: (request) =>
      new Promise((resolve, reject) => {
        requests.push(request)
        rejectRunningRequest = reject
        Promise.resolve(createOutput(request)).then(resolve, reject)
      }),
    cancelGeneration: () => rejectRunningRequest?.(new Error('Text generation was cancelled'))
  }
}
