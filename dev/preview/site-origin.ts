const DEFAULT_SITE_PORT = '4100'

const sitePort = new URLSearchParams(window.location.search).get('sitePort') ?? DEFAULT_SITE_PORT

/** Origin of the site stand-in: the preview's own host, on the port in the page's `sitePort` query parameter. */
export const SITE_ORIGIN = `http://${window.location.hostname}:${sitePort}`
