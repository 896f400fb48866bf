import { infiniteQueryOptions } from '@tanstack/react-query'

import type { AccountClient } from '@/lib/network/account-client'
import { getPagingOptions } from '@/lib/network/paging'

import { fetchMediaPage, type LibraryFilter } from '../api/media.api'
import type { LibraryItem } from '../schemas/media.schema'
import { mediaKeys } from './keys'

export function getMediaLibraryOptions(
  client: AccountClient,
  filter: LibraryFilter,
  isListed?: (item: LibraryItem) => boolean
) {
  return infiniteQueryOptions({
    queryKey: mediaKeys.library(filter),
    ...getPagingOptions((cursor, signal) => fetchMediaPage(client, { ...filter, cursor, signal })),
    select: ({ pages }) => pages.flatMap(({ items }) => (isListed ? items.filter(isListed) : items))
  })
}
