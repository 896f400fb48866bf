import * as z from 'zod'

import type { AccountClient } from '@/lib/network/account-client'
import { isApiError } from '@/lib/network/api-error'
import { encodePath } from '@/lib/network/url-path'
import type { Page } from '@/lib/schemas'

import { type Media, mediaPageSchema } from '../schemas/media.schema'
import type { MediaType } from '../utils/media-type'

const PAGE_SIZE = 60

interface MediaPageRequest {
  type: MediaType | null
  cursor: string | null
  signal: AbortSignal
}

export function fetchMediaPage(
  client: AccountClient,
  { type, cursor, signal }: MediaPageRequest
): Promise<Page<Media>> {
  return client.request({ path: '/media', params: { type, cursor, limit: PAGE_SIZE }, schema: mediaPageSchema, signal })
}

/** Also resolves if a teammate has already deleted the item. */
export async function deleteMedia(client: AccountClient, mediaId: string): Promise<void> {
  try {
    await client.request({ method: 'DELETE', path: encodePath`/media/${mediaId}`, schema: z.unknown() })
  } catch (error) {
    if (!isApiError(error, 'not_found')) throw error
  }
}
