import type * as z from 'zod'

import { ApiError, createStatusError } from './api-error'
import { getHeader, hasApiHeader, isHtml, isSuccessful, type SiteResponse } from './site-response'

/** Also matches a string that the end of the text interrupts. */
const JSON_STRING_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?/g
/** In JSON, only a comma or another closing bracket follows a closing bracket. */
const TEXT_AFTER_JSON_PATTERN = /[}\]]\s*[^\s,}\]]/

/** Android's `fetch` resolves with the bytes received so far when the connection drops. */
function isTruncatedJson(response: SiteResponse, text: string): boolean {
  if (text === '')
    return getHeader(response, 'Content-Length') !== '0' && /json/i.test(getHeader(response, 'Content-Type'))
  return text.startsWith('{') && !TEXT_AFTER_JSON_PATTERN.test(text.replace(JSON_STRING_PATTERN, ''))
}

function createTextBodyError(response: SiteResponse, text: string): ApiError {
  if (isTruncatedJson(response, text)) return new ApiError('unreachable', { response })
  if (text === '') return new ApiError('invalid_response', { response })
  const hasJson = text.startsWith('{') || text.endsWith('}')
  return new ApiError('invalid_response', { response, defect: { type: hasJson ? 'extra_text' : 'web_page' } })
}

function createSchemaError(response: SiteResponse, cause: z.ZodError): ApiError {
  const field = cause.issues[0]?.path.join('.')
  return new ApiError('invalid_response', {
    response,
    cause,
    defect: field ? { type: 'invalid_field', field } : undefined
  })
}

/** Returns the body parsed by `schema`. Throws an `ApiError` if the status is not 2xx or the body does not match. */
export function parseResponse<Body>(
  response: SiteResponse,
  schema: z.ZodType<Body>,
  isApiHeaderExpected: boolean
): Body {
  if (!isSuccessful(response)) throw createStatusError(response, isApiHeaderExpected)
  const result = schema.safeParse(response.body)

  if (typeof response.body === 'string') {
    const text = response.body.trim()
    // A request that expects no body has a schema that would also accept a maintenance page.
    const isHostPage = text !== '' && isHtml(response) && !hasApiHeader(response)
    if (isHostPage || !result.success) throw createTextBodyError(response, text)
  }
  if (!result.success) throw createSchemaError(response, result.error)
  return result.data
}
