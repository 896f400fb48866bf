import type { AccountClient } from '@/lib/network/account-client'
import { deleteRecord } from '@/lib/network/shared-records'
import type { Page } from '@/lib/schemas'

import { type LibraryItem, type LibrarySource, mediaPageSchema } from '../schemas/media.schema'
import type { MediaType } from '../utils/media-type'

const PAGE_SIZE = 60

export interface LibraryFilter {
  /** Null unless the site has the capability `media_sources`. */
  source: LibrarySource | null
  type: MediaType | null
}

interface MediaPageRequest extends LibraryFilter {
  cursor: string | null
  signal: AbortSignal
}

export function fetchMediaPage(
  client: AccountClient,
  { signal, ...params }: MediaPageRequest
): Promise<Page<LibraryItem>> {
  return client.request({ path: '/media', params: { ...params, limit: PAGE_SIZE }, schema: mediaPageSchema, signal })
}

/** Also resolves if a teammate has already deleted the item. */
export function deleteMedia(client: AccountClient, mediaId: string): Promise<void> {
  return deleteRecord(client, '/media', mediaId)
}
