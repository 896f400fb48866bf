import { pairingResponseSchema, SITE_API_VERSION } from '@/features/accounts/schemas/account.schema'
import type { CurrentUser } from '@/features/accounts/schemas/team.schema'

import { assertRule, CheckError, type CheckStatus } from './assertions'
import type { CheckGroup } from './check'
import { getCapabilityChecks } from './checks/capability-checks'
import { CHAT_CHECKS } from './checks/chats'
import { createEndpointChecks } from './checks/endpoint-checks'
import { FILE_CHECKS } from './checks/files'
import { HEADER_CHECKS } from './checks/headers'
import { SENDING_CHECKS } from './checks/sending'
import { SOCKET_CHECKS } from './checks/sockets'
import { type ContractClient, createContractClient, parseBody } from './contract-client'
import { assertErrorResponse } from './error-response'

export interface CheckResult {
  status: CheckStatus
  title: string
  /** The field and the fix, or the reason for a skip. */
  detail?: string
}

interface SiteCheckOptions {
  siteUrl: string
  pairingCode: string
  /** Enables the checks that write to this chat. */
  chatId?: string
  onResult?: (result: CheckResult) => void
}

function getCheckGroups(user: CurrentUser): CheckGroup[] {
  return [
    { checks: createEndpointChecks(user) },
    CHAT_CHECKS,
    FILE_CHECKS,
    SOCKET_CHECKS,
    SENDING_CHECKS,
    ...user.capabilities.map(getCapabilityChecks),
    HEADER_CHECKS
  ]
}

async function pairDevice(client: ContractClient, pairingCode: string): Promise<void> {
  const response = await client.sendRequest('POST /pair', { body: { pairingCode } })
  // The token is read first, so that it is revoked even if another field is invalid.
  client.token = pairingResponseSchema.pick({ deviceToken: true }).safeParse(response.data).data?.deviceToken ?? null
  const { apiVersion } = parseBody('POST /pair', response)
  assertRule(apiVersion === SITE_API_VERSION, {
    field: 'apiVersion',
    received: apiVersion,
    fix: `Implement version ${SITE_API_VERSION}.`
  })
}

async function revokeDevice(client: ContractClient): Promise<void> {
  const { status } = await client.sendRequest('DELETE /me/device')
  const response = await client.sendRequest('GET /me')
  const fix = 'Revoke the token and answer 204. Remove the device of this run on the site.'
  assertRule(status === 204, { field: 'status', received: status, fix })
  assertRule(response.status !== 200, { field: 'GET /me status', received: response.status, fix })
  assertErrorResponse(response, 401)
}

/** Pairs with the site, runs every check that applies to it, and revokes the token. */
export async function checkSite({ siteUrl, pairingCode, chatId, onResult }: SiteCheckOptions): Promise<CheckResult[]> {
  const client = createContractClient(siteUrl)
  const results: CheckResult[] = []

  function addResult(result: CheckResult): void {
    results.push(result)
    onResult?.(result)
  }

  /** Never rejects, so no failure can prevent the revocation. Resolves with null unless the check passes. */
  async function runCheck<Value>(title: string, run: () => Promise<Value>): Promise<Value | null> {
    try {
      const value = await run()
      addResult({ status: 'pass', title })
      return value
    } catch (error) {
      const { status, message } = error instanceof CheckError ? error : new CheckError('fail', String(error))
      addResult({ status, title, detail: message })
      return null
    }
  }

  await runCheck('POST /pair returns a device token', () => pairDevice(client, pairingCode))
  if (client.token === null) return results

  const user = await runCheck('GET /me accepts the token', () => client.fetchBody('GET /me'))
  if (user !== null) {
    client.hasMethodOverride = user.capabilities.includes('method_override')
    for (const { checks = [], chatChecks = [] } of getCheckGroups(user)) {
      for (const { title, run } of checks) await runCheck(title, () => run({ client, user }))
      if (chatId === undefined) continue
      for (const { title, run } of chatChecks) await runCheck(title, () => run({ client, user, chatId }))
    }
  }
  await runCheck('DELETE /me/device revokes the token', () => revokeDevice(client))
  return results
}
