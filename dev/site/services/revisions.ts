import { pageQuerySchema } from '../http/pagination'
import { SiteError } from '../http/site-error'
import type { Site } from '../site'

interface ChangePage<Item> {
  items: Item[]
  cursor: string
  hasMore: boolean
}

export function incrementRevision(site: Site): number {
  site.revision += 1
  return site.revision
}

export function expireSyncCursors(site: Site): void {
  site.oldestCursorRevision = incrementRevision(site)
}

/** Returns the records that changed after the query's cursor, oldest change first. */
export function getChangePage<Item extends { revision: number }>(
  site: Site,
  records: Iterable<Item>,
  query: unknown
): ChangePage<Item> {
  const { cursor, limit } = pageQuerySchema.parse(query)
  const cursorRevision = cursor ? Number(cursor) : site.revision
  const isCursorValid = cursorRevision >= site.oldestCursorRevision && cursorRevision <= site.revision
  if (!isCursorValid) throw new SiteError(410, 'cursor_expired', `Cursor ${cursor} has expired`)

  const changes = Array.from(records)
    .filter(({ revision }) => revision > cursorRevision)
    .sort((first, second) => first.revision - second.revision)
  const items = changes.slice(0, limit)
  const hasMore = changes.length > limit
  return { items, hasMore, cursor: String(hasMore ? items.at(-1)?.revision : site.revision) }
}
