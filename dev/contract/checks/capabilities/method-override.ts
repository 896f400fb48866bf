import { METHOD_OVERRIDE_HEADER } from '@/lib/network/http'

import { assertRule } from '../../assertions'
import type { CheckGroup } from '../../check'

export const METHOD_OVERRIDE_CHECKS: CheckGroup = {
  checks: [
    {
      title: `POST /me/push with ${METHOD_OVERRIDE_HEADER} acts as DELETE`,
      async run({ client }) {
        const { status } = await client.sendRequest('DELETE /me/push')
        const fix = `Route a POST by its ${METHOD_OVERRIDE_HEADER}, or remove method_override from capabilities.`
        assertRule(status === 204, { field: 'status', received: status, fix })
      }
    }
  ]
}
