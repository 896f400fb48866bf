import { createFakeLanguageModel } from '@/test/fakes/language-model'

import { createGenerationQueue, GENERATION_TIMEOUT_MS } from './generation-queue'

const UNANSWERED_PROMPT = 'unanswered'

function createQueue(createOutput = ({ prompt }) => (prompt === UNANSWERED_PROMPT ? new Promise(() => {}) : prompt)) {
  const model = createFakeLanguageModel(createOutput)
  const queue = createGenerationQueue(model)
  return {
    getStartedPrompts: () => model.requests.map((request) => request.prompt),
    /** Resolves to the output or the error. */
    enqueuePrompt: (prompt, signal = new AbortController().signal) =>
      queue.enqueueRequest({ instructions: '', prompt, temperature: 0 }, signal).catch((error) => error)
  }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('runs one request at a time', async () => {
  const { enqueuePrompt, getStartedPrompts } = createQueue()

  void enqueuePrompt(UNANSWERED_PROMPT)
  void enqueuePrompt('second')
  await jest.advanceTimersByTimeAsync(1)

  expect(getStartedPrompts()).toEqual([UNANSWERED_PROMPT])
})

it('runs the newest waiting request first', async () => {
  const { enqueuePrompt, getStartedPrompts } = createQueue()

  await Promise.all([enqueuePrompt('first'), enqueuePrompt('second'), enqueuePrompt('third')])

  expect(getStartedPrompts()).toEqual(['first', 'third', 'second'])
})

it('never starts a request that was aborted while waiting', async () => {
  const { enqueuePrompt, getStartedPrompts } = createQueue()
  const controller = new AbortController()
  const results = Promise.all([enqueuePrompt('first'), enqueuePrompt('second', controller.signal)])

  controller.abort()
  await results

  expect(getStartedPrompts()).toEqual(['first'])
})

it('frees the model when the running request is aborted', async () => {
  const { enqueuePrompt } = createQueue()
  const controller = new AbortController()
  void enqueuePrompt(UNANSWERED_PROMPT, controller.signal)
  const nextResult = enqueuePrompt('second')

  controller.abort()

  expect(await nextResult).toBe('second')
})

it('rejects a request after the timeout and continues with the next', async () => {
  const { enqueuePrompt } = createQueue()
  const results = Promise.all([enqueuePrompt(UNANSWERED_PROMPT), enqueuePrompt('second')])

  await jest.advanceTimersByTimeAsync(GENERATION_TIMEOUT_MS)

  expect(await results).toEqual([expect.objectContaining({ reason: 'timeout' }), 'second'])
})

it.each([
  ['ERR_MODEL_BUSY', 'busy'],
  ['ERR_MODEL_REFUSED', 'refused'],
  ['ERR_MODEL_LANGUAGE', 'unsupportedLanguage'],
  ['ERR_MODEL_TOKEN_LIMIT', 'tooLong'],
  [undefined, 'failed']
])('maps the native error code %s to the reason %s', async (code, reason) => {
  const { enqueuePrompt } = createQueue(() => Promise.reject(Object.assign(new Error('Native failure'), { code })))

  expect(await enqueuePrompt('first')).toMatchObject({ reason })
})
