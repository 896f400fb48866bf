/** Template tag that URL-encodes each interpolated segment: encodePath`/chats/${chatId}`. */
export function encodePath(literals: TemplateStringsArray, ...segments: string[]): string {
  return String.raw(literals, ...segments.map(encodeURIComponent))
}

/** Resolves an absolute URL, or a path relative to `siteUrl`, which may include a subdirectory. */
export function resolveSiteUrl(siteUrl: string, pathOrUrl: string): string {
  return /^[a-z]+:/i.test(pathOrUrl) ? pathOrUrl : `${siteUrl}/${pathOrUrl.replace(/^\//, '')}`
}

export function isUrlUnderSite(siteUrl: string, url: string): boolean {
  return URL.canParse(url) && new URL(url).href.startsWith(`${siteUrl}/`)
}
