import { randomBytes, randomUUID } from 'node:crypto'

import { millisecondsInMinute } from 'date-fns/constants'
import type { Request } from 'express'

import type { PairingRequest } from '@/features/accounts/schemas/account.schema'

import { SiteError } from '../http/site-error'
import type { Device, Site } from '../site'
import { getSiteTimeMs } from './clock'
import { closeSockets } from './socket-events'

const PAIRING_CODE_LIFETIME_MS = 10 * millisecondsInMinute
const PAIRING_CODE_BYTE_COUNT = 4

/** The site's URL uses the host that `request` reached, so it also works from a phone on the LAN. */
export function createPairingCode(site: Site, userId: string, request: Request): PairingRequest {
  const pairingCode = randomBytes(PAIRING_CODE_BYTE_COUNT).toString('hex').toUpperCase()
  site.pairingCodes.set(pairingCode, { userId, expiresAtMs: getSiteTimeMs(site) + PAIRING_CODE_LIFETIME_MS })
  return { siteUrl: new URL(site.fixture.path, `http://${request.host}`).href, pairingCode }
}

export function redeemPairingCode(site: Site, typedCode: string): Device {
  // The base contract does not ask a site to ignore letter case.
  const pairingCode = site.state.isBaseContract ? typedCode : typedCode.toUpperCase()
  const issuedCode = site.pairingCodes.get(pairingCode)
  site.pairingCodes.delete(pairingCode)
  if (!issuedCode || issuedCode.expiresAtMs < getSiteTimeMs(site)) {
    throw new SiteError(410, 'code_expired', 'The pairing code is used, expired or unknown')
  }
  const device: Device = { token: randomUUID(), userId: issuedCode.userId, pushRegistration: null, pushes: [] }
  site.devicesByToken.set(device.token, device)
  return device
}

export function revokeDevice(site: Site, device: Device): void {
  closeSockets(site, ({ token }) => token === device.token)
  site.devicesByToken.delete(device.token)
}
