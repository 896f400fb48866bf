import type { GenerationRequest, LanguageModel } from '@/adapters/language-model'

import { AiError, convertToAiError } from './ai-error'

export const GENERATION_TIMEOUT_MS = 30_000

export type GenerateText = (request: GenerationRequest) => Promise<string>

interface Job {
  request: GenerationRequest
  resolve: (text: string) => void
  reject: (error: Error) => void
}

interface GenerationQueue {
  enqueueRequest: (request: GenerationRequest, signal: AbortSignal) => Promise<string>
}

function createAbortError(): Error {
  return new Error('Text generation was aborted by its signal')
}

/**
 * Runs one request at a time, as the system models require. The newest waiting request runs first, so a tapped tool
 * does not wait behind a screenful of translations.
 */
export function createGenerationQueue(model: LanguageModel): GenerationQueue {
  let waitingJobs: Job[] = []
  let runningJob: Job | undefined

  async function runNextJob(): Promise<void> {
    const job = waitingJobs.pop()
    runningJob = job
    if (!job) return

    let timer: ReturnType<typeof setTimeout> | undefined
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(() => {
        reject(new AiError('timeout'))
        model.cancelGeneration()
      }, GENERATION_TIMEOUT_MS)
    })
    try {
      job.resolve(await Promise.race([model.generateText(job.request), timeout]))
    } catch (error) {
      job.reject(convertToAiError(error))
    }
    clearTimeout(timer)
    void runNextJob()
  }

  function cancelRequest(request: GenerationRequest): void {
    const job = [runningJob, ...waitingJobs].find((candidate) => candidate?.request === request)
    if (!job) return
    job.reject(createAbortError())
    waitingJobs = waitingJobs.filter((waitingJob) => waitingJob !== job)
    if (job === runningJob) model.cancelGeneration()
  }

  async function enqueueRequest(request: GenerationRequest, signal: AbortSignal): Promise<string> {
    if (signal.aborted) throw createAbortError()
    const handleAbort = (): void => cancelRequest(request)
    signal.addEventListener('abort', handleAbort)
    return new Promise<string>((resolve, reject) => {
      waitingJobs.push({ request, resolve, reject })
      if (!runningJob) void runNextJob()
    }).finally(() => signal.removeEventListener('abort', handleAbort))
  }

  return { enqueueRequest }
}
