import type { AxiosResponse } from 'axios'

import { assertRule } from './assertions'
import { parseStrictly } from './contract-client'
import { errorSchema } from './named-schemas'

/** Fails the check unless `response` is an error of the contract with `expectedStatus`. */
export function assertErrorResponse({ status, data }: AxiosResponse, expectedStatus: number): void {
  const fix = `Answer ${expectedStatus} with { code, message }.`
  assertRule(status === expectedStatus, { field: 'status', received: status, fix })
  parseStrictly(errorSchema, data, 'body')
}
