import { ApiError } from '@/lib/network/api-error'
import { createHttpClient, parseResponse } from '@/lib/network/http'
import type { AppConfig } from '@/types/app-config'

import {
  pairingResponseSchema,
  SITE_API_VERSION,
  type PairingRequest,
  type PairingResponse
} from '../schemas/account.schema'
import { getPairingFailureReason, PairingError } from '../utils/pairing-error'

/** Exchanges a single-use pairing code for a device token. Rejects with a `PairingError`. */
export async function requestPairing(
  { siteUrl, pairingCode }: PairingRequest,
  config: AppConfig
): Promise<PairingResponse> {
  try {
    const response = await createHttpClient(siteUrl, config).post<unknown>('/pair', { pairingCode })
    // The version is read first, because another version may name the remaining fields differently.
    const { apiVersion } = parseResponse(response, pairingResponseSchema.pick({ apiVersion: true }))
    if (apiVersion !== SITE_API_VERSION) throw new PairingError('wrong_plugin_version')
    return parseResponse(response, pairingResponseSchema)
  } catch (error) {
    throw error instanceof ApiError ? new PairingError(getPairingFailureReason(error), error) : error
  }
}
