import * as z from 'zod'

type AiErrorReason =
  'timeout' | 'busy' | 'refused' | 'unsupportedLanguage' | 'tooLong' | 'unrecognizedImage' | 'invalidOutput' | 'failed'

export class AiError extends Error {
  readonly reason: AiErrorReason

  constructor(reason: AiErrorReason, options?: ErrorOptions) {
    super(`Text generation failed: reason=${reason}`, options)
    this.name = 'AiError'
    this.reason = reason
  }
}

/** The error codes of modules/system-language-model. */
const REASONS_BY_CODE: Record<string, AiErrorReason> = {
  ERR_MODEL_BUSY: 'busy',
  ERR_MODEL_REFUSED: 'refused',
  ERR_MODEL_LANGUAGE: 'unsupportedLanguage',
  ERR_MODEL_TOKEN_LIMIT: 'tooLong'
}

const codedErrorSchema = z.object({ code: z.string() }).catch({ code: '' })

export function convertToAiError(error: unknown): AiError {
  if (error instanceof AiError) return error
  return new AiError(REASONS_BY_CODE[codedErrorSchema.parse(error).code] ?? 'failed', { cause: error })
}
