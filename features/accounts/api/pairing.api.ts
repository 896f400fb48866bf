import { reportBackgroundError } from '@/lib/error-reporter'
import { ApiError } from '@/lib/network/api-error'
import { createHttpClient, overrideMethod, type HttpClient, type HttpRequest } from '@/lib/network/http'
import { parseResponse } from '@/lib/network/parse-response'
import { BASE_SITE_PROFILE, readSiteProfile, type SiteProfile } from '@/lib/network/site-profile'
import { hasApiHeader } from '@/lib/network/site-response'
import type { AppConfig } from '@/types/app-config'

import {
  pairingResponseSchema,
  SITE_API_VERSION,
  type PairingRequest,
  type PairingResponse,
  type PairingResult
} from '../schemas/account.schema'
import { getPairingFailureReason, getTokenFailureReason, PairingError } from '../utils/pairing-error'

/** Asks the site to revoke a token that no account holds. Nothing waits for the answer. */
export function discardToken(
  siteUrl: string,
  { deviceToken, siteProfile = BASE_SITE_PROFILE }: { deviceToken: string; siteProfile?: SiteProfile },
  config: AppConfig
): void {
  const request: HttpRequest = {
    method: 'DELETE',
    path: '/me/device',
    headers: { Authorization: `Bearer ${deviceToken}` }
  }
  createHttpClient(siteUrl, config)
    .sendRequest(siteProfile.capabilities.includes('method_override') ? overrideMethod(request) : request)
    .catch(reportBackgroundError)
}

/** Tries the new token on `/me`, so that a host which makes it unusable fails the pairing and is named. */
async function fetchSiteProfile(
  http: HttpClient,
  { deviceToken, userId }: PairingResponse,
  isApiHeaderExpected: boolean
): Promise<SiteProfile> {
  try {
    const response = await http.sendRequest({ path: '/me', headers: { Authorization: `Bearer ${deviceToken}` } })
    return readSiteProfile(response, userId, isApiHeaderExpected)
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    const reason = getTokenFailureReason(error)
    if (reason) throw new PairingError(reason, error)
    // The code is already used, so any other failure still pairs. The first sync requests `/me` again.
    return { ...BASE_SITE_PROFILE, hasApiHeader: isApiHeaderExpected }
  }
}

/** Exchanges a single-use pairing code for a device token. Rejects with a `PairingError`. */
export async function requestPairing(
  { siteUrl, pairingCode }: PairingRequest,
  config: AppConfig
): Promise<PairingResult> {
  try {
    const http = createHttpClient(siteUrl, config)
    const response = await http.sendRequest({ method: 'POST', path: '/pair', body: { pairingCode } })
    const isApiHeaderExpected = hasApiHeader(response)
    // The version is read first, because another version may name the remaining fields differently.
    const { apiVersion } = parseResponse(
      response,
      pairingResponseSchema.pick({ apiVersion: true }),
      isApiHeaderExpected
    )
    if (apiVersion !== SITE_API_VERSION) throw new PairingError('wrong_plugin_version')
    const pairing = parseResponse(response, pairingResponseSchema, isApiHeaderExpected)
    const siteProfile = await fetchSiteProfile(http, pairing, isApiHeaderExpected).catch((error: unknown) => {
      discardToken(siteUrl, pairing, config)
      throw error
    })
    return { ...pairing, siteProfile }
  } catch (error) {
    throw error instanceof ApiError ? new PairingError(getPairingFailureReason(error), error) : error
  }
}
