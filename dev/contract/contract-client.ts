import { randomUUID } from 'node:crypto'

import axios, { type AxiosResponse } from 'axios'
import type * as z from 'zod'

import { CACHE_BUSTING_PARAMETER, METHOD_OVERRIDE_HEADER } from '@/lib/network/http'
import { isUrlUnderSite, resolveSiteUrl } from '@/lib/network/url-path'

import { assertRule, createViolationError } from './assertions'
import { getEndpoint, type Route, type RouteResponse } from './endpoints'
import { findSchemaViolations } from './schema-violations'

const REQUEST_TIMEOUT_MS = 15_000

const FIXES_BY_STATUS: Record<number, string> = {
  401: 'Accept the token, and make the host pass the Authorization header to the plugin.',
  403: 'Allow the request for this role, and exempt it from the firewall.',
  404: 'Implement the route under siteUrl, or pass the ID of an existing record.',
  405: 'Allow the method on the host, or declare the capability method_override.',
  410: 'Use a new pairing code for each run. The site must accept a code or cursor that it has just issued.'
}

export interface RequestOptions {
  /** Replaces `:id` in the path. */
  id?: string
  /** Replaces the whole path. It must be under `siteUrl`. */
  url?: string
  query?: object
  body?: unknown
  /** Null removes a header. */
  headers?: Record<string, string | null>
}

export interface ContractClient {
  siteUrl: string
  token: string | null
  hasMethodOverride: boolean
  responses: { route: Route; response: AxiosResponse }[]
  /** Resolves with the response, whatever its status. */
  sendRequest: (route: Route, options?: RequestOptions) => Promise<AxiosResponse>
  /** Resolves with the parsed body. Fails the check unless the status is 2xx and the body has the endpoint's shape. */
  fetchBody: <Key extends Route>(route: Key, options?: RequestOptions) => Promise<RouteResponse<Key>>
}

/** Returns the parsed `value`, or fails the check at its first invalid field. */
export function parseStrictly<Output>(schema: z.ZodType<Output>, value: unknown, field: string): Output {
  const [violation] = findSchemaViolations(schema, value, field)
  if (violation) throw createViolationError(violation)
  return schema.parse(value)
}

export function assertSuccess(route: Route, { status, headers }: AxiosResponse): void {
  const fix = headers.location
    ? `Do not redirect. If ${headers.location} is the site's address, use that as siteUrl.`
    : (FIXES_BY_STATUS[status] ?? "Answer with 2xx. The site's error log may name the cause.")
  assertRule(status >= 200 && status < 300, { field: `${route} status`, received: status, fix })
}

export function parseBody<Key extends Route>(route: Key, response: AxiosResponse): RouteResponse<Key> {
  assertSuccess(route, response)
  const schema = getEndpoint(route).response
  const field = `${route} body`
  const fix = 'Send only JSON, without a web page or PHP warnings around it.'
  assertRule(!schema || typeof response.data !== 'string', { field, received: response.data, fix })
  return (schema && parseStrictly(schema, response.data, field)) as RouteResponse<Key>
}

/** Sends requests as the app does: no redirects, a unique parameter on each GET, and the token only to the site. */
export function createContractClient(siteUrl: string): ContractClient {
  const http = axios.create({ proxy: false, maxRedirects: 0, validateStatus: null, timeout: REQUEST_TIMEOUT_MS })

  async function sendRequest(route: Route, options: RequestOptions = {}): Promise<AxiosResponse> {
    const { method, path } = getEndpoint(route)
    const url = resolveSiteUrl(siteUrl, options.url ?? path.replace(':id', encodeURIComponent(options.id ?? '')))
    assertRule(isUrlUnderSite(siteUrl, url), { field: 'url', received: url, fix: `Serve it under ${siteUrl}.` })

    const isOverridden = client.hasMethodOverride && method !== 'GET' && method !== 'POST'
    // A URL that has a query of its own may be signed, so it stays unchanged.
    const cacheBuster = method === 'GET' && !url.includes('?') ? randomUUID() : undefined
    const response = await http
      .request({
        url,
        method: isOverridden ? 'POST' : method,
        params: { [CACHE_BUSTING_PARAMETER]: cacheBuster, ...options.query },
        data: options.body,
        headers: {
          Authorization: client.token && `Bearer ${client.token}`,
          [METHOD_OVERRIDE_HEADER]: isOverridden ? method : null,
          ...options.headers
        }
      })
      .catch((error: Error) => {
        const fix = "Check siteUrl, the site's certificate and its firewall."
        throw createViolationError({ field: `${route} connection`, received: error.message, fix })
      })
    client.responses.push({ route, response })
    return response
  }

  const client: ContractClient = {
    siteUrl,
    token: null,
    hasMethodOverride: false,
    responses: [],
    sendRequest,
    fetchBody: async (route, options) => parseBody(route, await sendRequest(route, options))
  }
  return client
}
