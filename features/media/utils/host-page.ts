import { getHeader, hasApiHeader, isHtml, type ResponseHead } from '@/lib/network/site-response'

import type { Media } from '../schemas/media.schema'

const TEXT_TYPE_PATTERN = /^(text\/|application\/json)/i

/**
 * Whether a 2xx response to a download is a maintenance or login page instead of `file`. A missing plugin header does
 * not decide it, because a plugin may let the web server send its files.
 */
export function isHostPage(
  response: ResponseHead,
  file: Pick<Media, 'mime' | 'sizeBytes'>,
  isApiHeaderExpected: boolean
): boolean {
  if (hasApiHeader(response) || getHeader(response, 'Content-Length') === String(file.sizeBytes)) return false
  if (isHtml(response)) return isApiHeaderExpected || file.mime !== 'text/html'
  return TEXT_TYPE_PATTERN.test(getHeader(response, 'Content-Type')) && !TEXT_TYPE_PATTERN.test(file.mime)
}
