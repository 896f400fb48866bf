import * as z from 'zod'

import type { AccountClient } from '@/lib/network/account-client'
import { isApiError } from '@/lib/network/api-error'
import { encodePath } from '@/lib/network/url-path'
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
export async function deleteMedia(client: AccountClient, mediaId: string): Promise<void> {
  try {
    await client.request({ method: 'DELETE', path: encodePath`/media/${mediaId}`, schema: z.unknown() })
  } catch (error) {
    if (!isApiError(error, 'not_found')) throw error
  }
}
