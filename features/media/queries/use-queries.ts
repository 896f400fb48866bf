import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'

import type { Media } from '../schemas/media.schema'
import type { MediaType } from '../utils/media-type'
import { getMediaLibraryOptions } from './options'

/** Lists the site's media, newest first. A null `type` lists every type. */
export function useMediaLibrary(
  type: MediaType | null,
  isListed?: (item: Media) => boolean
): UseInfiniteQueryResult<Media[]> {
  return useInfiniteQuery(getMediaLibraryOptions(useAccountClient(), type, isListed))
}
