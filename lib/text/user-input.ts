const MAX_URL_LENGTH = 2048
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//i
/** Byte order marks, zero-width spaces and direction marks, which copying from a page or a chat adds. */
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu

export function trimInput(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim()
}

/** Parses a trimmed http(s) address, assuming HTTPS when it has no scheme. Returns null for anything else. */
export function parseWebAddress(address: string): URL | null {
  const urlText = SCHEME_PATTERN.test(address) ? address : `https://${address}`
  if (urlText.length > MAX_URL_LENGTH || !URL.canParse(urlText)) return null

  const url = new URL(urlText)
  const isWebUrl = url.protocol === 'https:' || url.protocol === 'http:'
  const isSingleWordHost = !/[.:]/.test(url.host)
  // Credentials mean an email address was typed, or disguise the host, as in `https://shop.example@other.example`.
  const hasCredentials = url.username !== '' || url.password !== ''
  return isWebUrl && !isSingleWordHost && !hasCredentials ? url : null
}
