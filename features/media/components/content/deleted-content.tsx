import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { ContentType } from './content-props'
import { NoticeCard } from './notice-card'

interface DeletedContentProps {
  type: ContentType
  direction: 'in' | 'out'
  metadata?: ReactNode
}

export function DeletedContent({ type, direction, metadata }: DeletedContentProps): ReactElement {
  const { t } = useTranslation('media')
  return <NoticeCard icon='trash-outline' message={t(`deleted.${type}`)} direction={direction} metadata={metadata} />
}
