import type { AppLinks } from '@/adapters/app-links'

/** The page's fragment stands in for a link, as in `http://localhost:8081/#shopbell://pair?siteUrl=…`. */
export const previewAppLinks: AppLinks = {
  getLatestUrl: () => location.hash.slice(1) || null,
  subscribe(listener) {
    const handleHashChange = (): void => listener(location.hash.slice(1))
    window.addEventListener('hashchange', handleHashChange)
    return () => window.removeEventListener('hashchange', handleHashChange)
  }
}
