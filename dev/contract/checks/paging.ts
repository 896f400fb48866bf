import * as z from 'zod'

import { createPageSchema, idSchema, type Page } from '@/lib/schemas'

import { assertRule, requireSample } from '../assertions'
import type { ContractClient, RequestOptions } from '../contract-client'
import type { Route } from '../endpoints'

const PAGE_SIZE = 2
const REFERENCE_PAGE_SIZE = 10

const idPageSchema = createPageSchema(z.object({ id: idSchema }))

/** Compares two short pages with one long page, so that an item which the cursor repeats or skips is found. */
export async function checkPaging(client: ContractClient, route: Route, options: RequestOptions): Promise<void> {
  async function fetchIds(limit: number, cursor: string | null): Promise<Page<string>> {
    const body = await client.fetchBody(route, { ...options, query: { ...options.query, limit, cursor } })
    const { items, nextCursor } = idPageSchema.parse(body)
    return { items: items.map(({ id }) => id), nextCursor }
  }

  const firstPage = await fetchIds(PAGE_SIZE, null)
  const { items: referenceIds } = await fetchIds(REFERENCE_PAGE_SIZE, null)
  const lastId = requireSample(firstPage.items.at(-1), 'item in this list')
  const expectedId = requireSample(referenceIds[referenceIds.indexOf(lastId) + 1], 'second page of this list')
  assertRule(firstPage.nextCursor !== null, {
    field: 'nextCursor',
    received: null,
    fix: 'Return a cursor while more items follow.'
  })

  const secondPage = await fetchIds(PAGE_SIZE, firstPage.nextCursor)
  assertRule(secondPage.items[0] === expectedId, {
    field: 'items[0].id',
    received: secondPage.items[0],
    fix: `Start the second page at ${expectedId}, which follows the last item of the first page.`
  })
}
