import * as z from 'zod'

import type { DroppedRecords } from '../dropped-records'
import type { ApiError } from '../network/api-error'
import type { RequestTarget } from '../network/site-client'
import { StorageError } from '../storage/storage-error'

const problemCauseSchema = z.enum([
  'unreachable',
  'redirected',
  'host_unauthorized',
  'host_refused',
  'too_large',
  'rate_limited',
  'server',
  'web_page',
  'extra_text',
  'other_user',
  'invalid_field',
  'invalid_response',
  'plugin_refused',
  'app'
])
export type ProblemCause = z.infer<typeof problemCauseSchema>

export const problemSchema = z.object({
  cause: problemCauseSchema,
  /** The field that `invalid_field` refers to. */
  field: z.string().optional(),
  /** Technical text for the report. It is built from no ID, query, body or error message, which may hold personal data. */
  description: z.string()
})
export type Problem = z.infer<typeof problemSchema>

/** A path's second segment is an ID, except for these words. */
const ID_SEGMENT_PATTERN = /^(\/[^/]+)\/(?!(?:changes|counts|device|push|pushes|workload)(?:\/|$))[^/]+/
const ERROR_CODE_PATTERN = /^([a-z_]{1,40}|\d{1,6})$/
const STACK_FRAME_PATTERN = /^\s+at .*:\d+\)?$/
const MAX_STACK_FRAME_COUNT = 5

function describeTarget({ method, path }: RequestTarget): string {
  return `${method} ${path.replace(ID_SEGMENT_PATTERN, '$1/:id')}`
}

export function getProblemCause({ kind, defect }: ApiError): ProblemCause {
  return problemCauseSchema.catch('plugin_refused').parse(defect?.type ?? kind)
}

export function describeRequestError(target: RequestTarget, error: ApiError): Problem {
  const { statusCode, source, code, defect } = error
  const details = Object.entries({
    statusCode,
    source,
    code: code?.match(ERROR_CODE_PATTERN)?.[0],
    field: defect?.field
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
  return {
    cause: getProblemCause(error),
    field: defect?.field,
    description: [describeTarget(target), ...details].join(' ')
  }
}

export function describeDroppedRecords({ field, droppedCount, ...target }: RequestTarget & DroppedRecords): Problem {
  return {
    cause: 'invalid_field',
    field,
    description: `${describeTarget(target)} droppedCount=${droppedCount} field=${field}`
  }
}

export function describeAppError(origin: 'render' | 'task' | 'event', error: unknown): Problem {
  if (!(error instanceof Error)) return { cause: 'app', description: `${origin} ${typeof error}` }

  const name = error instanceof StorageError ? `${error.name} kind=${error.kind}` : error.name
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n')
  const frames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line)).slice(0, MAX_STACK_FRAME_COUNT)
  return { cause: 'app', description: [`${origin} ${name}`, ...frames].join('\n') }
}

/** Describes why the Socket.IO event `eventName` could not be applied. */
export function describeEventError(eventName: string, error: unknown): Problem {
  if (!(error instanceof z.ZodError)) return describeAppError('event', error)
  const field = error.issues[0]?.path.join('.') || 'payload'
  return { cause: 'invalid_field', field, description: `event ${eventName} field=${field}` }
}
