/** Returns the host of a normalised `siteUrl`, with its subdirectory, because one host can serve several sites. */
export function getSiteHost(siteUrl: string): string {
  const { hostname, pathname } = new URL(siteUrl)
  return pathname === '/' ? hostname : hostname + pathname
}
