import { type FailureReason, getReasonForErrorCode } from '@/features/messages/utils/failure-reason'
import { i18n } from '@/i18n/i18n'

/** Describes a failure in a notification or a toast. An unknown `reason` is followed by `errorCode`, if there is one. */
export function getFailureText(reason: FailureReason, errorCode: number | null = null): string {
  const text = i18n.t(`outbox:failure.${reason}`)
  if (reason !== 'unknown' || errorCode === null) return text
  return `${text} ${i18n.t('outbox:errorCode', { code: String(errorCode) })}`
}

export function getErrorCodeText(errorCode: number | null): string {
  return getFailureText(getReasonForErrorCode(errorCode) ?? 'unknown', errorCode)
}
