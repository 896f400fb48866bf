import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SectionHeading } from '@/components/ui/section-heading'
import { TextButton } from '@/components/ui/text-button'

export const COLLAPSED_DUE_COUNT = 3

interface DueTodayHeadingProps {
  dueCount: number
  isExpanded: boolean
  onToggle: () => void
}

export function DueTodayHeading({ dueCount, isExpanded, onToggle }: DueTodayHeadingProps): ReactElement {
  const { t } = useTranslation('inbox')
  const toggleButton = (
    <TextButton label={t(isExpanded ? 'dueToday.showFewer' : 'dueToday.showAll')} onPress={onToggle} />
  )

  return (
    <SectionHeading
      title={t('dueToday.title')}
      count={dueCount}
      action={dueCount > COLLAPSED_DUE_COUNT && toggleButton}
      className='min-h-8'
    />
  )
}
