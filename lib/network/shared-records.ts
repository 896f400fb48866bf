import * as z from 'zod'

import { getChangedFields, hasChangedFields } from '../changed-fields'
import { createId } from '../id'
import type { AccountClient } from './account-client'
import { isApiError } from './api-error'
import { fetchAllPages } from './paging'
import { encodePath } from './url-path'

type SharedRecord<Fields> = Fields & { id: string }

/** A list on the site that several teammates edit, with `GET`, `POST`, `PATCH /:id` and `DELETE /:id`. */
export interface RecordEndpoint<Fields, Item extends SharedRecord<Fields> = SharedRecord<Fields>> {
  path: string
  schema: z.ZodType<Item>
  /** Groups of fields that are valid only together, so a change to one sends its whole group. */
  fieldGroups?: (keyof Fields)[][]
}

export interface RecordEdit<Fields> {
  /** The record as the form showed it. Undefined for a new record. */
  original?: SharedRecord<Fields>
  edited: Fields
}

function ignoreNotFound(error: unknown): undefined {
  if (!isApiError(error, 'not_found')) throw error
}

/** Also resolves if the record has already been deleted. */
export async function deleteRecord(client: AccountClient, path: string, id: string): Promise<void> {
  await client.request({ method: 'DELETE', path: path + encodePath`/${id}`, schema: z.unknown() }).catch(ignoreNotFound)
}

/**
 * Returns the save function of one form. It sends only the changed fields, and creates the record anew if it has been
 * deleted. However often it is retried, it creates one record. `existingRecords` is the list when the form opened.
 */
export function createRecordSaver<Fields extends object, Item extends SharedRecord<Fields>>(
  client: AccountClient,
  { path, schema, fieldGroups = [] }: RecordEndpoint<Fields, Item>,
  existingRecords: { id: string }[] = []
): (edit: RecordEdit<Fields>) => Promise<Item> {
  const clientRequestId = createId()
  const existingIds = new Set(existingRecords.map(({ id }) => id))
  /** The fields of each `POST` that the site may have applied. */
  const postedFields = new Set<Fields>()

  function fetchRecords(): Promise<Item[]> {
    return fetchAllPages(client, { path, itemSchema: schema })
  }

  /** Resolves to undefined if the record has been deleted. */
  async function updateRecord(original: SharedRecord<Fields>, edited: Fields): Promise<Item | undefined> {
    if (!hasChangedFields(original, edited)) return (await fetchRecords()).find(({ id }) => id === original.id)
    const body = getChangedFields(original, edited)
    const changedGroups = fieldGroups.filter((names) => names.some((name) => name in body))
    for (const name of changedGroups.flat()) body[name] = edited[name]
    return client
      .request({ method: 'PATCH', path: path + encodePath`/${original.id}`, body, schema })
      .catch(ignoreNotFound)
  }

  async function postRecord(fields: Fields): Promise<Item> {
    // A plugin without the API header predates `clientRequestId`, and may refuse an unknown field.
    const body = client.siteProfile.getState().hasApiHeader ? { ...fields, clientRequestId } : fields
    postedFields.add(fields)
    try {
      return await client.request({ method: 'POST', path, body, schema })
    } catch (error) {
      if (isApiError(error, 'rejected')) postedFields.delete(fields)
      throw error
    }
  }

  function isPostedRecord(record: SharedRecord<Fields>): boolean {
    return !existingIds.has(record.id) && [...postedFields].some((fields) => !hasChangedFields(record, fields))
  }

  async function createRecord(fields: Fields): Promise<Item> {
    if (postedFields.size === 0) return postRecord(fields)
    // A site may ignore `clientRequestId`, so a retry first looks for the record of an earlier attempt.
    const record = (await fetchRecords()).find(isPostedRecord) ?? (await postRecord(fields))
    if (!hasChangedFields(record, fields)) return record
    return (await updateRecord(record, fields)) ?? postRecord(fields)
  }

  return async ({ original, edited }) => (original && (await updateRecord(original, edited))) ?? createRecord(edited)
}
