import { setTimeout as waitForDelay } from 'node:timers/promises'

import type { Request, RequestHandler, Response } from 'express'

import type { Fault } from '../control/control.schema'
import type { Site } from '../site'

function isMatchingFault(fault: Fault, request: Request): boolean {
  const isMatchingMethod = fault.method === undefined || fault.method === request.method
  return fault.requestCount > 0 && isMatchingMethod && request.originalUrl.includes(fault.pathSubstring)
}

function sendFaultResponse({ statusCode = 200, headers, body }: Fault, response: Response): void {
  response.status(statusCode).set(headers)
  response.send(body ?? { code: 'injected_fault', message: `Injected fault with status ${statusCode}` })
}

export function createFaultMiddleware(site: Site): RequestHandler {
  return async (request, response, next) => {
    const fault = site.state.faults.find((candidate) => isMatchingFault(candidate, request))
    if (!fault) return next()

    fault.requestCount -= 1
    if (fault.delayMs) await waitForDelay(fault.delayMs, undefined, { ref: false })
    if (fault.shouldDropResponse) response.end = () => response.destroy()
    if (fault.statusCode !== undefined || fault.body !== undefined) return sendFaultResponse(fault, response)
    next()
  }
}
