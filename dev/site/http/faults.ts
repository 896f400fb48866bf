import { setTimeout as waitForDelay } from 'node:timers/promises'

import type { Request, RequestHandler, Response } from 'express'

import { API_HEADER } from '@/lib/network/site-response'

import type { Fault } from '../control/control.schema'
import type { Site } from '../site'

function isHostFault(fault: Fault): boolean {
  return typeof fault.body === 'string'
}

function isMatchingFault(fault: Fault, request: Request, response: Response): boolean {
  const method = isHostFault(fault) ? response.locals.wireMethod : request.method
  const isMatchingMethod = fault.method === undefined || fault.method === method
  return fault.requestCount > 0 && isMatchingMethod && request.originalUrl.includes(fault.pathSubstring)
}

function sendFaultResponse(fault: Fault, response: Response): void {
  const { statusCode = 200, headers, body } = fault
  if (isHostFault(fault)) response.removeHeader(API_HEADER)
  response.status(statusCode).set(headers)
  response.send(body ?? { code: 'injected_fault', message: `Injected fault with status ${statusCode}` })
}

export function createFaultMiddleware(site: Site): RequestHandler {
  return async (request, response, next) => {
    const fault = site.state.faults.find((candidate) => isMatchingFault(candidate, request, response))
    if (!fault) return next()

    fault.requestCount -= 1
    if (fault.delayMs) await waitForDelay(fault.delayMs, undefined, { ref: false })
    if (fault.shouldDropResponse) response.end = () => response.destroy()
    if (fault.statusCode !== undefined || fault.body !== undefined) return sendFaultResponse(fault, response)
    next()
  }
}
