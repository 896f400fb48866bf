/** The plugin sets this header on each of its responses, which tells them apart from the host's. */
export const API_HEADER = 'Shopbell-Api'

export interface ResponseHead {
  statusCode: number
  headers: Record<string, unknown>
}

export interface SiteResponse extends ResponseHead {
  /** The parsed JSON, or the text of a body that is not JSON. */
  body: unknown
}

export function getHeader({ headers }: ResponseHead, name: string): string {
  const lowerCaseName = name.toLowerCase()
  const header = Object.entries(headers).find(([key]) => key.toLowerCase() === lowerCaseName)
  return header ? String(header[1]) : ''
}

export function hasApiHeader(response: ResponseHead): boolean {
  return getHeader(response, API_HEADER) !== ''
}

export function isSuccessful({ statusCode }: ResponseHead): boolean {
  return statusCode >= 200 && statusCode < 300
}

export function isHtml(response: ResponseHead): boolean {
  return /^text\/html/i.test(getHeader(response, 'Content-Type'))
}

/** Returns `body` unchanged unless it is JSON text. `trim` also removes a byte order mark, as RFC 8259 allows. */
export function parseJsonBody(body: unknown): unknown {
  if (typeof body !== 'string') return body
  try {
    return JSON.parse(body.trim())
  } catch {
    return body
  }
}
