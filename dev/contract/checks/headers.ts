import { SITE_API_VERSION } from '@/features/accounts/schemas/account.schema'
import { API_HEADER } from '@/lib/network/site-response'

import { assertRule } from '../assertions'
import type { Check, CheckGroup } from '../check'
import { assertErrorResponse } from '../error-response'

function createHeaderCheck(name: string, expectedValue: string, isValid: (value: string) => boolean): Check {
  return {
    title: `Every response has the header ${name}`,
    async run({ client: { responses } }) {
      // The base contract has no required header, so they bind only a plugin that has adopted `API_HEADER`.
      const isOptional = responses.every(({ response }) => !response.headers[API_HEADER.toLowerCase()])
      for (const { route, response } of responses) {
        const received = response.headers[name.toLowerCase()]
        const fix = `Set ${name} to ${expectedValue}, also on errors and files.`
        assertRule(isValid(String(received)), {
          field: `${route} (${response.status}) ${name}`,
          received,
          fix,
          isOptional
        })
      }
    }
  }
}

/** These read the responses of all earlier checks, so they run last. */
export const HEADER_CHECKS: CheckGroup = {
  checks: [
    {
      title: 'GET /me answers 401 without a token',
      run: async ({ client }) =>
        assertErrorResponse(await client.sendRequest('GET /me', { headers: { Authorization: null } }), 401)
    },
    createHeaderCheck(API_HEADER, String(SITE_API_VERSION), (value) => value === String(SITE_API_VERSION)),
    createHeaderCheck(
      'Cache-Control',
      '"private, no-store"',
      (value) => /private/i.test(value) && /no-store/i.test(value)
    ),
    createHeaderCheck('Date', "the site's time", (value) => !Number.isNaN(Date.parse(value)))
  ]
}
