import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet'
import { TOPICS, type Topic } from '@/types/topic'

import { TOPIC_ICONS } from '../utils/chat-appearance'

interface TopicSheetProps {
  isOpen: boolean
  onClose: () => void
  /** Undefined selects nothing, for several chats at once. */
  topic: Topic | null | undefined
  onSelect: (topic: Topic | null) => void
  /** The label of the null option. By default, "No topic". */
  emptyLabel?: string
  chatCounts?: Partial<Record<Topic, number>>
}

export function TopicSheet({ topic, emptyLabel, chatCounts, ...sheetProps }: TopicSheetProps): ReactElement {
  const { t } = useTranslation(['chats', 'common'])
  const options: SheetOption<Topic | null>[] = [
    ...TOPICS.map((value) => ({
      value,
      label: t(`common:topics.${value}`),
      subtitle: chatCounts && t('topic.chatCount', { count: chatCounts[value] ?? 0 }),
      icon: TOPIC_ICONS[value],
      iconTone: value
    })),
    { value: null, label: emptyLabel ?? t('topic.none'), icon: 'ellipse-outline', iconTone: 'muted' }
  ]

  return <OptionSheet {...sheetProps} title={t('topic.title')} options={options} selectedValue={topic} />
}
