import { infiniteQueryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'
import { getPagingOptions } from '@/lib/network/paging'

import { fetchMediaPage } from '../api/media.api'
import type { Media } from '../schemas/media.schema'
import type { MediaType } from '../utils/media-type'
import { mediaKeys } from './keys'

export function getMediaLibraryOptions(
  client: AccountClient,
  type: MediaType | null,
  isListed?: (item: Media) => boolean
) {
  return infiniteQueryOptions({
    queryKey: mediaKeys.library(type),
    ...getPagingOptions((cursor, signal) => fetchMediaPage(client, { type, cursor, signal })),
    select: ({ pages }) => pages.flatMap(({ items }) => (isListed ? items.filter(isListed) : items))
  })
}
