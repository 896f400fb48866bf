/** Returns the part of a normalised `siteUrl` that identifies the site to the user. */
export function getSiteHost(siteUrl: string): string {
  return new URL(siteUrl).hostname
}
