import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'

/** Fills the pane beside the list until a chat is chosen. */
export function NoOpenChat(): ReactElement {
  const { t } = useTranslation('chats')

  return (
    <Screen background='surfaceGrouped' hasBanner={false} header={<Header />}>
      <EmptyState icon='chatbubbles-outline' title={t('noOpenChat.title')} message={t('noOpenChat.message')} />
    </Screen>
  )
}
