import { useTranslation } from 'react-i18next'

import { stripFormatting } from '@/lib/text/text-formatting'

import type { MessagePreview } from '../schemas/message.schema'

/** Returns one line for `message`: its text, or the name of its type if it has none; empty for null. */
export function useMessagePreview(message: Pick<MessagePreview, 'type' | 'body' | 'deletedAt'> | null): string {
  const { t } = useTranslation('messages')
  if (message === null) return ''
  if (message.deletedAt !== null) return t('deleted')

  const text = stripFormatting(message.body ?? '')
  if (text === '') return t(`types.${message.type}`)
  if (message.type === 'order') return t('order.preview', { text })
  return message.type === 'note' ? t('notePreview', { text }) : text
}
