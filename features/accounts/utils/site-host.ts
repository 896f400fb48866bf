import { toASCII } from 'punycode.js'

/**
 * Returns the host and port of `siteUrl` in ASCII, so that look-alike letters cannot imitate another site. Unlike a
 * browser's, the phone's `URL` does not apply Punycode.
 */
export function getAsciiHost(siteUrl: string): string {
  const { hostname, port } = new URL(siteUrl)
  return toASCII(hostname) + (port && `:${port}`)
}

/** Returns the host of a normalised `siteUrl`, with its subdirectory, because one host can serve several sites. */
export function getSiteHost(siteUrl: string): string {
  const { hostname, pathname } = new URL(siteUrl)
  return pathname === '/' ? hostname : hostname + pathname
}
