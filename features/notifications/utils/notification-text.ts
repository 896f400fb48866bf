import type { LocalNotification } from '@/adapters/notifier'
import type { PushPayload } from '@/adapters/push.schema'
import { getErrorCodeText } from '@/features/outbox/utils/failure-text'
import { isolateNumbers } from '@/i18n/bidi'
import { i18n } from '@/i18n/i18n'
import { stripFormatting } from '@/lib/text/text-formatting'
import { truncateText } from '@/lib/text/truncate-text'

const MAX_BODY_LENGTH = 500

export function getNotSentTitle(contactName: string | undefined): string {
  return contactName
    ? i18n.t('notifications:notSent.titleWithName', { name: contactName })
    : i18n.t('notifications:notSent.title')
}

/** Returns how `push` is shown. With `isTextHidden`, the body names only the push's kind. */
export function getPushContent(
  push: PushPayload,
  accountLabel: string,
  isTextHidden: boolean
): Pick<LocalNotification, 'kind' | 'title' | 'body'> {
  const title = push.title.trim()
  if (push.kind === 'send_failed') {
    return { kind: 'notice', title: getNotSentTitle(title), body: getErrorCodeText(push.errorCode) }
  }

  const previewText = isTextHidden ? '' : truncateText(stripFormatting(push.body).trim(), MAX_BODY_LENGTH)
  return {
    kind: push.kind === 'message' ? 'message' : 'activity',
    title: title || accountLabel,
    body: isolateNumbers(previewText, false) || i18n.t(`notifications:pushKinds.${push.kind}`)
  }
}
