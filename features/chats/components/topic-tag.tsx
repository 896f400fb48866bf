import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Tag } from '@/components/ui/tag'
import type { Topic } from '@/types/topic'

import { TOPIC_ICONS } from '../utils/chat-appearance'

interface TopicTagProps {
  topic: Topic
  /** Whether the on-device model chose the topic. */
  isSuggested?: boolean
}

export function TopicTag({ topic, isSuggested = false }: TopicTagProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Tag
      label={t(`topics.${topic}`)}
      icon={isSuggested ? 'sparkles' : TOPIC_ICONS[topic]}
      tone={topic}
      className='shrink'
    />
  )
}
