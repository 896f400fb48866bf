import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import { fetchMediaPage } from '../api/media.api'
import type { Media } from '../schemas/media.schema'
import type { MediaType } from '../utils/media-type'
import { mediaKeys } from './keys'

/** Lists the site's media, newest first. A null `type` lists every type. */
export function useMediaLibrary(
  type: MediaType | null,
  isListed?: (item: Media) => boolean
): UseInfiniteQueryResult<Media[]> {
  const client = useAccountClient()
  return useInfiniteQuery({
    queryKey: mediaKeys.library(type),
    queryFn: ({ pageParam, signal }) => fetchMediaPage(client, { type, cursor: pageParam, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => (isListed ? items.filter(isListed) : items))
  })
}
