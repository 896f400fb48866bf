import type * as z from 'zod'

import { createPageSchema, type Page } from '../schemas'
import type { AccountClient, ApiRequest } from './account-client'
import { ApiError } from './api-error'

const PAGE_SIZE = 100

interface ListRequest<Item> extends Pick<ApiRequest<unknown>, 'path' | 'params' | 'signal'> {
  itemSchema: z.ZodType<Item>
}

/** Follows `nextCursor` to the end of a list and returns every item. */
export async function fetchAllPages<Item>(
  client: AccountClient,
  { itemSchema, params, ...request }: ListRequest<Item>
): Promise<Item[]> {
  const schema = createPageSchema(itemSchema)
  const items: Item[] = []
  let cursor: string | null = null
  do {
    const page: Page<Item> = await client.request({
      ...request,
      params: { ...params, cursor, limit: PAGE_SIZE },
      schema
    })
    // A page cache that ignores the query string answers every cursor with the same page.
    if (cursor !== null && page.nextCursor === cursor) throw new ApiError('invalid_response')
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor !== null)
  return items
}
