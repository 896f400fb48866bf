import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { useAccountClient } from '@/context/account-client-context'
import { useCapability } from '@/hooks/use-capability'

import type { LibraryItem, LibrarySource } from '../schemas/media.schema'
import type { MediaType } from '../utils/media-type'
import { getMediaLibraryOptions } from './options'

/** Lists media, newest first. A null `type` lists every type, and a site without `media_sources` both sources. */
export function useMediaLibrary(
  source: LibrarySource,
  type: MediaType | null,
  isListed?: (item: LibraryItem) => boolean
): UseInfiniteQueryResult<LibraryItem[]> {
  const hasSources = useCapability('media_sources')
  const filter = { source: hasSources ? source : null, type }
  return useInfiniteQuery(getMediaLibraryOptions(useAccountClient(), filter, isListed))
}
