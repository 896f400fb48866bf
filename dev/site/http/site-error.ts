import type { NextFunction, Request, Response } from 'express'
import { MulterError } from 'multer'
import * as z from 'zod'

export class SiteError extends Error {
  readonly statusCode: number
  readonly code: string

  constructor(statusCode: number, code: string, message: string) {
    super(message)
    this.statusCode = statusCode
    this.code = code
  }
}

/** Returns `record`, or throws a 404 that names `id`. */
export function requireRecord<Value>(record: Value | undefined, id: string): Value {
  if (record === undefined) throw new SiteError(404, 'not_found', `No record has the ID ${id}`)
  return record
}

export function getRecord<Value>(records: Map<string, Value>, id: string): Value {
  return requireRecord(records.get(id), id)
}

function convertToSiteError(error: unknown): SiteError | null {
  if (error instanceof SiteError) return error
  if (error instanceof z.ZodError) return new SiteError(422, 'invalid_request', z.prettifyError(error))
  if (error instanceof SyntaxError) return new SiteError(400, 'invalid_json', error.message)
  if (!(error instanceof MulterError)) return null
  return error.code === 'LIMIT_FILE_SIZE'
    ? new SiteError(413, 'too_large', error.message)
    : new SiteError(422, 'invalid_request', error.message)
}

export function sendErrorResponse(error: unknown, _request: Request, response: Response, next: NextFunction): void {
  const siteError = convertToSiteError(error)
  if (siteError === null) return next(error)
  response.status(siteError.statusCode).json({ code: siteError.code, message: siteError.message })
}
