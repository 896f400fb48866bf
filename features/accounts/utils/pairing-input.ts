import * as z from 'zod'

import { parseWebAddress, trimInput } from '@/lib/text/user-input'

import type { PairingRequest } from '../schemas/account.schema'

const MAX_PAIRING_CODE_LENGTH = 512
const PAIRING_LINK_PATTERN = /^shopbell:\/\/pair\/?(\?|$)/i

/** The validation messages of `createPairingRequestSchema`; each is a translation key. */
export type PairingInputError =
  'missing_address' | 'invalid_address' | 'insecure_address' | 'query_address' | 'missing_code' | 'code_too_long'
export type QrPayloadError = 'foreign_code' | 'damaged_code' | 'insecure_address' | 'query_address'

function reportInputError(context: z.RefinementCtx, message: PairingInputError): never {
  context.addIssue({ code: 'custom', message })
  return z.NEVER
}

/** Normalises `siteUrl` to its origin and path without a trailing slash, so that one site always has one spelling. */
export function createPairingRequestSchema(isHttpAllowed: boolean): z.ZodType<PairingRequest, PairingRequest> {
  return z.object({
    siteUrl: z.string().transform((text, context) => {
      const address = trimInput(text.normalize('NFKC'))
      if (address === '') return reportInputError(context, 'missing_address')

      const url = parseWebAddress(address)
      if (url === null) return reportInputError(context, 'invalid_address')
      if (url.protocol === 'http:' && !isHttpAllowed) return reportInputError(context, 'insecure_address')
      // WordPress without permalinks puts the route in the query, but the app appends each path to the address.
      if (url.searchParams.has('rest_route')) return reportInputError(context, 'query_address')
      return url.origin + url.pathname.replace(/\/+$/, '')
    }),
    pairingCode: z.string().transform((text, context) => {
      const pairingCode = trimInput(text)
      if (pairingCode === '') return reportInputError(context, 'missing_code')
      if (pairingCode.length > MAX_PAIRING_CODE_LENGTH) return reportInputError(context, 'code_too_long')
      return pairingCode
    })
  })
}

const qrPayloadSchema = z.object({
  siteUrl: z.string(),
  // A server may serialise an all-digit code as a number.
  pairingCode: z.union([z.string(), z.int().transform(String)])
})

type PayloadResult = { request: PairingRequest; error?: never } | { request?: never; error: QrPayloadError }

function validatePayload(payload: unknown, isHttpAllowed: boolean): PayloadResult {
  const result = createPairingRequestSchema(isHttpAllowed).safeParse(payload)
  if (result.success) return { request: result.data }
  const message = result.error.issues[0]?.message
  return { error: message === 'insecure_address' || message === 'query_address' ? message : 'damaged_code' }
}

export function parseQrPayload(text: string, isHttpAllowed: boolean): PayloadResult {
  let payload: PairingRequest
  try {
    payload = qrPayloadSchema.parse(JSON.parse(trimInput(text)))
  } catch {
    return { error: text.includes('pairingCode') ? 'damaged_code' : 'foreign_code' }
  }
  return validatePayload(payload, isHttpAllowed)
}

export function isPairingLink(url: string): boolean {
  return PAIRING_LINK_PATTERN.test(url)
}

/** `url` must satisfy `isPairingLink`. */
export function parsePairingLink(url: string, isHttpAllowed: boolean): PayloadResult {
  const { searchParams } = new URL(url)
  return validatePayload(
    { siteUrl: searchParams.get('siteUrl'), pairingCode: searchParams.get('pairingCode') },
    isHttpAllowed
  )
}
