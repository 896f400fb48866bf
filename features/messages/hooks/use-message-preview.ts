import { useTranslation } from 'react-i18next'

import { stripFormatting } from '@/lib/text/text-formatting'

import type { MessagePreview } from '../schemas/message.schema'

/** Returns one line for `message`: its text, or the name of its type if it has none; empty for null. */
export function useMessagePreview(message: Pick<MessagePreview, 'type' | 'body'> | null): string {
  const { t } = useTranslation('messages')
  if (message === null) return ''

  const text = stripFormatting(message.body ?? '')
  if (text === '') return t(`types.${message.type}`)
  return message.type === 'note' ? t('notePreview', { text }) : text
}
