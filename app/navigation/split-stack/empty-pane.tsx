import { createContext, useContext, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/empty-state'
import { Header } from '@/components/common/header'
import { Screen } from '@/components/common/screen'
import type { IconName } from '@/components/ui/icon'
import type { TabParamList } from '@/types/navigation'

const ICONS_BY_TAB: Record<keyof TabParamList, IconName> = {
  Chats: 'chatbubbles-outline',
  Search: 'reader-outline',
  Contacts: 'people-outline',
  More: 'grid-outline'
}

export const SelectedTabContext = createContext<keyof TabParamList>('Chats')

/** Fills the pane beside the tabs until one of them opens a screen. */
export function EmptyPane(): ReactElement {
  const { t } = useTranslation()
  const tabName = useContext(SelectedTabContext)

  return (
    <Screen background='surfaceGrouped' hasBanner={false} header={<Header />}>
      <EmptyState
        icon={ICONS_BY_TAB[tabName]}
        title={t(`emptyPane.${tabName}.title`)}
        message={t(`emptyPane.${tabName}.message`)}
      />
    </Screen>
  )
}
