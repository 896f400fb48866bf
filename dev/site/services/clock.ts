import type { Site } from '../site'

export function getSiteTimeMs(site: Site): number {
  return Date.now() + site.state.clockOffsetMs
}

export function getSiteTimestamp(site: Site): string {
  return new Date(getSiteTimeMs(site)).toISOString()
}

/** Returns the site's time, or 1 ms after `previousTimestamp` if that is later, so records keep their order. */
export function getNextTimestamp(site: Site, previousTimestamp: string = ''): string {
  const earliestMs = Date.parse(previousTimestamp) + 1
  return earliestMs > getSiteTimeMs(site) ? new Date(earliestMs).toISOString() : getSiteTimestamp(site)
}
