import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Tag } from '@/components/ui/tag'

import { useFollowUpTime } from '../hooks/use-follow-up-time'

export function FollowUpTag({ followUpAt }: { followUpAt: string }): ReactElement {
  const { t } = useTranslation('inbox')
  const { time, isOverdue } = useFollowUpTime(followUpAt)

  return (
    <Tag
      label={time}
      accessibilityLabel={t(isOverdue ? 'row.followUpOverdue' : 'row.followUp', { time })}
      icon={isOverdue ? 'alarm' : 'alarm-outline'}
      tone={isOverdue ? 'danger' : 'neutral'}
    />
  )
}
