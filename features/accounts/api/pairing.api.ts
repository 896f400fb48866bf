import * as z from 'zod'

import { ApiError } from '@/lib/network/api-error'
import { createHttpClient, overrideMethod, type HttpClient, type HttpRequest } from '@/lib/network/http'
import { parseResponse } from '@/lib/network/parse-response'
import { BASE_SITE_PROFILE, readSiteProfile, type SiteProfile } from '@/lib/network/site-profile'
import { hasApiHeader, type SiteResponse } from '@/lib/network/site-response'
import type { AppConfig } from '@/types/app-config'

import {
  pairingResponseSchema,
  SITE_API_VERSION,
  type PairingRequest,
  type PairingResult,
  type TrackedToken
} from '../schemas/account.schema'
import { getPairingFailureReason, getTokenFailureReason, PairingError } from '../utils/pairing-error'

export async function revokeUnusedToken(
  { siteUrl, deviceToken, siteProfile }: TrackedToken,
  config: AppConfig
): Promise<void> {
  const request: HttpRequest = {
    method: 'DELETE',
    path: '/me/device',
    headers: { Authorization: `Bearer ${deviceToken}` }
  }
  const response = await createHttpClient(siteUrl, config).sendRequest(
    siteProfile.capabilities.includes('method_override') ? overrideMethod(request) : request
  )
  parseResponse(response, z.unknown(), siteProfile.hasApiHeader)
}

/** Tries the new token on `/me`. Rejects with a `PairingError` that names a host which makes the token unusable. */
export async function fetchSiteProfile(
  siteUrl: string,
  { deviceToken, userId, siteProfile }: PairingResult,
  config: AppConfig
): Promise<SiteProfile> {
  try {
    const request = { path: '/me', headers: { Authorization: `Bearer ${deviceToken}` } }
    const response = await createHttpClient(siteUrl, config).sendRequest(request)
    return readSiteProfile(response, userId, siteProfile.hasApiHeader)
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    const reason = getTokenFailureReason(error)
    if (reason) throw new PairingError(reason, error)
    // The code is already used, so any other failure still pairs. The first sync requests `/me` again.
    return siteProfile
  }
}

/** A plugin without the API header may compare letter case, so a code that it refuses is repeated in upper case. */
async function postPairingCode(http: HttpClient, pairingCode: string): Promise<SiteResponse> {
  const response = await http.sendRequest({ method: 'POST', path: '/pair', body: { pairingCode } })
  const upperCaseCode = pairingCode.toUpperCase()
  const shouldRepeat = response.statusCode === 410 && !hasApiHeader(response) && upperCaseCode !== pairingCode
  return shouldRepeat ? postPairingCode(http, upperCaseCode) : response
}

/**
 * Exchanges a single-use pairing code for a device token. Rejects with a `PairingError`. The result's `siteProfile` has
 * no capabilities, because only `/me` declares them.
 */
export async function requestPairing(
  { siteUrl, pairingCode }: PairingRequest,
  config: AppConfig
): Promise<PairingResult> {
  try {
    const response = await postPairingCode(createHttpClient(siteUrl, config), pairingCode)
    const isApiHeaderExpected = hasApiHeader(response)
    // The version is read first, because another version may name the remaining fields differently.
    const { apiVersion } = parseResponse(
      response,
      pairingResponseSchema.pick({ apiVersion: true }),
      isApiHeaderExpected
    )
    if (apiVersion !== SITE_API_VERSION) throw new PairingError('wrong_plugin_version')
    const pairing = parseResponse(response, pairingResponseSchema, isApiHeaderExpected)
    return { ...pairing, siteProfile: { ...BASE_SITE_PROFILE, hasApiHeader: isApiHeaderExpected } }
  } catch (error) {
    throw error instanceof ApiError ? new PairingError(getPairingFailureReason(error), error) : error
  }
}
